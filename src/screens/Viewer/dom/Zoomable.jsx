import PropTypes from 'prop-types';
import React, { useLayoutEffect, useRef } from 'react';

import { style } from './dom.style';
import { usePinch } from './usePinch';
import { zoomAround } from './zoomAround';
import { ZOOM } from '../Viewer.constants';

// Its children size themselves by the CSS variable --zoom.
const Zoomable = ({ children, label, zoom, onScroll, onZoom }) => {
  const scroller = useRef();

  useLayoutEffect(() => {
    if (scroller.current.style.getPropertyValue('--zoom')) zoomAround(scroller.current, zoom);
    else scroller.current.style.setProperty('--zoom', zoom);
  }, [zoom]);

  usePinch(scroller, onZoom);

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
