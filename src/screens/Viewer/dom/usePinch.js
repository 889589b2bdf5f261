import { useEffect, useRef } from 'react';

import { zoomAround } from './zoomAround';
import { ZOOM } from '../Viewer.constants';

const WHEEL_PIXELS = 200;

const spreadOf = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
const middleOf = ([a, b]) => [(a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2];

// A pinch is drawn as it happens and reported when it ends, since pages are then drawn again at their new size.
const usePinch = (ref, onZoom) => {
  const spread = useRef();

  useEffect(() => {
    const scroller = ref.current;
    const current = () => Number(scroller.style.getPropertyValue('--zoom'));

    const zoomBy = (event, factor, point) => {
      if (event.cancelable) event.preventDefault();
      zoomAround(scroller, Math.min(ZOOM.max, Math.max(ZOOM.min, current() * factor)), point);
    };

    const handleFingers = ({ touches }) => {
      if (spread.current && touches.length !== 2) onZoom(current());
      spread.current = touches.length === 2 ? spreadOf(touches) : undefined;
    };

    const listeners = Object.entries({
      touchcancel: handleFingers,
      touchend: handleFingers,
      touchmove: (event) => {
        if (!spread.current || event.touches.length !== 2) return;
        zoomBy(event, spreadOf(event.touches) / spread.current, middleOf(event.touches));
        spread.current = spreadOf(event.touches);
      },
      touchstart: handleFingers,
      // A trackpad's pinch arrives as the wheel with Ctrl held.
      wheel: (event) => {
        if (!event.ctrlKey) return;
        zoomBy(event, Math.exp(-event.deltaY / WHEEL_PIXELS), [event.clientX, event.clientY]);
        onZoom(current());
      },
    });

    // React's own touch and wheel listeners are passive, so they cannot stop the browser from zooming the whole app.
    listeners.forEach(([name, listener]) => scroller.addEventListener(name, listener, { passive: false }));

    return () => listeners.forEach(([name, listener]) => scroller.removeEventListener(name, listener));
  }, [onZoom, ref]);
};

export { usePinch };
