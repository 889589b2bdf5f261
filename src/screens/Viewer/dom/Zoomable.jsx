import { usePinch } from '@use-gesture/react';
import PropTypes from 'prop-types';
import React, { useLayoutEffect, useRef } from 'react';

import { style } from './dom.style';
import { ZOOM } from '../Viewer.constants';

// Resizes the content, and scrolls so that what was at `point`, or in the middle, stays there.
const zoomAround = (scroller, zoom, point) => {
  const frame = scroller.getBoundingClientRect();
  const [x, y] = point ?? [frame.x + frame.width / 2, frame.y + frame.height / 2];
  const before = scroller.firstChild.getBoundingClientRect();

  scroller.style.setProperty('--zoom', zoom);

  const after = scroller.firstChild.getBoundingClientRect();
  scroller.scrollBy(
    after.x + ((x - before.x) / before.width) * after.width - x,
    after.y + ((y - before.y) / before.height) * after.height - y,
  );
};

// Its children size themselves by the CSS variable --zoom. A pinch is drawn at once, and reported when it ends.
const Zoomable = ({ children, label, zoom, onScroll, onZoom }) => {
  const scroller = useRef();

  useLayoutEffect(() => {
    if (scroller.current.style.getPropertyValue('--zoom')) zoomAround(scroller.current, zoom);
    else scroller.current.style.setProperty('--zoom', zoom);
  }, [zoom]);

  usePinch(
    ({ last, offset: [scale], origin }) => {
      zoomAround(scroller.current, scale, origin);
      if (last) onZoom(scale);
    },
    {
      eventOptions: { passive: false },
      from: () => [zoom, 0],
      pointer: { touch: true },
      scaleBounds: { max: ZOOM.max, min: ZOOM.min },
      target: scroller,
    },
  );

  const handleDoubleClick = ({ clientX, clientY }) => {
    const next = zoom > ZOOM.min ? ZOOM.min : ZOOM.tap;
    zoomAround(scroller.current, next, [clientX, clientY]);
    onZoom(next);
  };

  return (
    <div
      aria-label={label}
      ref={scroller}
      role="region"
      tabIndex={0}
      onDoubleClick={handleDoubleClick}
      onScroll={onScroll}
      style={style.scroller}
    >
      <div style={style.zoomed}>{children}</div>
    </div>
  );
};

Zoomable.propTypes = {
  children: PropTypes.node,
  label: PropTypes.string.isRequired,
  zoom: PropTypes.number.isRequired,
  onScroll: PropTypes.func,
  onZoom: PropTypes.func.isRequired,
};

export { Zoomable };
