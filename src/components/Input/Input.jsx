import PropTypes from 'prop-types';
import React from 'react';
import { Platform, TextInput } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';

import { style } from './Input.style';
import { useTheme } from '../../theme';

// nano-design's Input overrides focus, autocomplete and capitalisation, so it cannot keep text exactly as typed.
const EXACT = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
};

// These keyboards have no smart punctuation and learn no words. Android's has no line breaks either, and can show
// what should be hidden.
const exactKeyboard = ({ multiline, secureTextEntry }) =>
  Platform.select({ android: multiline || secureTextEntry ? 'default' : 'visible-password', ios: 'ascii-capable' });

const Input = ({ exact, label, mono, onChange, onSubmit, ...others }) => {
  const { dark } = useTheme();
  // Otherwise the keyboard would drop and rise again between two fields.
  const movesOn = (others.enterKeyHint ?? others.returnKeyType) === 'next' && onSubmit;

  return (
    <TextInput
      allowFontScaling={false}
      aria-label={label}
      autoComplete="off"
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={StyleSheet.value('$colorPlaceholder')}
      submitBehavior={movesOn ? 'submit' : undefined}
      {...(exact && { ...EXACT, keyboardType: exactKeyboard(others) })}
      {...others}
      onChangeText={onChange}
      onSubmitEditing={onSubmit && (() => onSubmit())}
      style={[style.input, others.multiline && style.multiline, mono && style.mono, others.style]}
    />
  );
};

Input.propTypes = {
  exact: PropTypes.bool,
  label: PropTypes.string.isRequired,
  mono: PropTypes.bool,
  onChange: PropTypes.func,
  onSubmit: PropTypes.func,
};

export { Input };
