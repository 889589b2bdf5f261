import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { View } from '../View';

// Fills the window from its top, and keeps clear of the keyboard and of what is at the sides in landscape.
// KeyboardAvoidingView would miss a keyboard that was up before it, such as under a sheet opened from a form.
const ClearView = ({ style, ...others }) => {
  const { left, right } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const [keyboard, setKeyboard] = useState(() => Keyboard.metrics());

  // Only iOS announces the keyboard before it moves.
  useEffect(() => {
    const listeners = ['keyboardWillShow', 'keyboardDidShow', 'keyboardWillHide', 'keyboardDidHide'].map((name) =>
      Keyboard.addListener(name, (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        setKeyboard(name.endsWith('Show') ? event.endCoordinates : undefined);
      }),
    );

    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  // With "Prefer Cross-Fade Transitions", iOS can report a hidden keyboard as being at the very top.
  const covered = keyboard?.screenY ? Math.max(0, height - keyboard.screenY) : 0;
  const clear = { marginLeft: left, marginRight: right, paddingBottom: covered };

  return (
    <View {...others} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={[style, clear]} />
  );
};

ClearView.propTypes = { style: PropTypes.any };

export { ClearView };
