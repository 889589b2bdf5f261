import { useContext, useEffect, useRef } from 'react';

import { SightContext } from './Scroller';

// Brings a form row into sight when it gets an error, and keeps it there while it has the focus, as the keyboard
// rises and the row grows. Gives the row's props.
const useInSight = ({ focused, invalid }) => {
  const { follow, reveal } = useContext(SightContext);
  const ref = useRef();
  const height = useRef();

  useEffect(() => {
    if (invalid) reveal?.(ref.current);
  }, [invalid, reveal]);

  useEffect(() => (focused ? follow?.(ref.current) : undefined), [focused, follow]);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.height !== height.current) reveal?.(ref.current, { typing: true });
    height.current = layout.height;
  };

  return { collapsable: false, ref, onLayout: focused ? handleLayout : undefined };
};

export { useInSight };
