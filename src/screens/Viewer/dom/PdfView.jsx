import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';

import { style } from './dom.style';
import { openPdf } from './openPdf';
import { PdfPage } from './PdfPage';
import { Zoomable } from './Zoomable';

// The line that decides slides down the screen with the scrolling, so that the first and last pages get their turn.
const pageInView = (scroller) => {
  const { clientHeight, scrollHeight, scrollTop } = scroller;
  const line = scrollTop + (clientHeight * scrollTop) / Math.max(1, scrollHeight - clientHeight);

  return Math.max(1, [...scroller.querySelectorAll('section')].filter(({ offsetTop }) => offsetTop <= line).length);
};

const PdfView = (props) => {
  const { name, zoom, onZoom } = props;
  // Functions are new with each render, and the document opens once.
  const [first] = useState(props);
  const [{ pdf, ratio }, setOpened] = useState({});
  const [page, setPage] = useState(1);

  useEffect(() => {
    const worker = first.startWorker?.();
    worker?.addEventListener('error', () => first.onStatus({ failure: 'unreadable' }));
    const opening = openPdf(first, worker);

    opening
      .then(async ({ promise }) => {
        const opened = await promise;
        const { height, width } = (await opened.getPage(1)).getViewport({ scale: 1 });
        setOpened({ pdf: opened, ratio: width / height });
        first.onStatus({ pages: opened.numPages });
      })
      .catch((error) => first.onStatus({ failure: error.name === 'PasswordException' ? 'password' : 'unreadable' }));

    return () => {
      opening.then((task) => task.destroy()).catch(() => {});
      worker?.terminate();
    };
  }, [first]);

  useEffect(() => {
    first.onStatus({ page });
  }, [first, page]);

  return (
    <Zoomable label={name} zoom={zoom} onScroll={({ target }) => setPage(pageInView(target))} onZoom={onZoom}>
      <div style={style.pages}>
        {Array.from({ length: pdf?.numPages ?? 0 }, (_, index) => (
          <PdfPage key={index} number={index + 1} pdf={pdf} ratio={ratio} zoom={zoom} onStatus={first.onStatus} />
        ))}
      </div>
    </Zoomable>
  );
};

PdfView.propTypes = {
  assetUrl: PropTypes.func.isRequired,
  fileUrl: PropTypes.func.isRequired,
  name: PropTypes.string.isRequired,
  password: PropTypes.string,
  startWorker: PropTypes.func,
  zoom: PropTypes.number.isRequired,
  onStatus: PropTypes.func.isRequired,
  onZoom: PropTypes.func.isRequired,
};

export { PdfView };
