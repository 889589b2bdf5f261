import { useContext, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { SightContext } from './Scroller';

// Brings a form row into sight when it gets an error. A phone also keeps it there while it has the focus, as the
// keyboard rises and the row grows; a browser does that itself. Gives the row's props.
const useInSight = ({ focused, invalid }) => {
  const { follow, reveal } = useContext(SightContext);
  const ref = useRef();
  const height = useRef();
  const followed = focused && Platform.OS !== 'web';

  useEffect(() => {
    if (invalid) reveal?.(ref.current);
  }, [invalid, reveal]);

  useEffect(() => (followed ? follow?.(ref.current) : undefined), [follow, followed]);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.height !== height.current) reveal?.(ref.current);
    height.current = layout.height;
  };

  return { collapsable: false, ref, onLayout: followed ? handleLayout : undefined };
};

export { useInSight };
