import PropTypes from 'prop-types';
import React, { memo, useEffect, useRef, useState } from 'react';

import { style } from './dom.style';
import { drawPage, textOf } from './drawPage';
import { files as words } from '../../../modules/strings/files';

const useNear = (ref) => {
  const [near, setNear] = useState(false);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => setNear(entries.at(-1).isIntersecting), {
      root: ref.current.closest('[role=region]'),
      rootMargin: '100% 0px',
    });
    observer.observe(ref.current);

    return () => observer.disconnect();
  }, [ref]);

  return near;
};

// Only pages near the screen hold pixels, so a long document costs no more memory than a short one.
const PdfPage = memo(function PdfPage({ number, pdf, ratio: usualRatio, zoom, onStatus }) {
  const [sheet, paper] = [useRef(), useRef()];
  const near = useNear(sheet);
  const [ratio, setRatio] = useState(usualRatio);
  const [text, setText] = useState();

  useEffect(() => {
    if (!near) return paper.current.replaceChildren();

    const controller = new AbortController();
    const { signal } = controller;

    const show = async () => {
      const page = await pdf.getPage(number);
      const { height, width } = page.getViewport({ scale: 1 });
      setRatio(width / height);
      signal.addEventListener('abort', () => page.cleanup());

      const canvas = await drawPage(page, sheet.current.clientWidth, signal);
      signal.throwIfAborted();
      paper.current.replaceChildren(canvas);
      onStatus({ open: true });
      setText(await textOf(page));
    };
    show().catch(() => signal.aborted || onStatus({ open: true, partial: true }));

    return () => controller.abort();
  }, [near, number, onStatus, paper, pdf, sheet, zoom]);

  return (
    <section aria-label={words.page(number, pdf.numPages)} ref={sheet} role="group" style={style.page(ratio)}>
      <div aria-hidden ref={paper} />
      <p style={style.spoken}>{text}</p>
    </section>
  );
});

PdfPage.propTypes = {
  number: PropTypes.number.isRequired,
  pdf: PropTypes.object.isRequired,
  ratio: PropTypes.number.isRequired,
  zoom: PropTypes.number.isRequired,
  onStatus: PropTypes.func.isRequired,
};

export { PdfPage };
