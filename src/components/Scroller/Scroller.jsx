import PropTypes from 'prop-types';
import React, { createContext, useMemo, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';

const SightContext = createContext({});

const frameOf = (view) =>
  new Promise((resolve) => view.measureInWindow((x, y, width, height) => resolve({ bottom: y + height, top: y })));

// A scroll view that lets a form row bring itself into sight. `inset` is how much of its top lies under a header.
const Scroller = ({ children, inset = 0, ...others }) => {
  const ref = useRef();
  const followed = useRef();
  const offset = useRef(0);
  const revealing = useRef(false);

  const rows = useMemo(() => {
    // Rows ask from top to bottom, so of several new errors the first is the one that is shown.
    const reveal = async (row, { typing } = {}) => {
      const view = ref.current?.getNativeScrollRef();
      if (revealing.current || !view) return;

      revealing.current = true;
      const [sight, target] = await Promise.all([view, row].map(frameOf));
      revealing.current = false;

      // Of a row that cannot fit, a browser shows the caret's line, which may be far from the row's end.
      const fits = target.bottom - target.top <= sight.bottom - sight.top - inset;
      if (typing && !fits && Platform.OS === 'web') return;

      const below = target.bottom - sight.bottom;
      const above = Math.min(0, target.top - sight.top - inset);
      const distance = below > 0 ? below : above;
      if (distance) ref.current?.scrollTo({ y: offset.current + distance });
    };

    const follow = (row) => {
      followed.current = row;
      reveal(row, { typing: true });

      return () => {
        if (followed.current === row) followed.current = undefined;
      };
    };

    return { follow, reveal };
  }, [inset]);

  const handleLayout = () => followed.current && rows.reveal(followed.current, { typing: true });

  const handleScroll = ({ nativeEvent }) => {
    offset.current = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      tabIndex={Platform.select({ web: 0 })}
      {...others}
      ref={ref}
      onLayout={handleLayout}
      onScroll={handleScroll}
    >
      <SightContext value={rows}>{children}</SightContext>
    </ScrollView>
  );
};

Scroller.propTypes = { children: PropTypes.node, inset: PropTypes.number };

export { Scroller, SightContext };
