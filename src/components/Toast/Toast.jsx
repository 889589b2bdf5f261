import PropTypes from 'prop-types';
import React, { createContext, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { style } from './Toast.style';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

const SHORT_MS = 4000;
const LONG_MS = 8000;

const ToastContext = createContext();
// A sheet counts itself in and out here.
const SheetCountContext = createContext();

const ToastProvider = ({ children }) => {
  useTheme();
  const { bottom, top } = useSafeAreaInsets();
  const [toast, setToast] = useState();
  const [sheets, setSheets] = useState(0);

  const show = useCallback((text, { action, error, undo } = {}) => {
    setToast({
      action: undo ? { text: TEXT.common.undo, onPress: undo } : action,
      error,
      text,
      typing: Platform.OS !== 'web' && Keyboard.isVisible(),
    });
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(), toast.action || toast.error ? LONG_MS : SHORT_MS);

    return () => clearTimeout(timer);
  }, [toast]);

  const handleAction = () => {
    setToast();
    toast.action.onPress();
  };

  // It keeps clear of the tab bar, a main button, a sheet and the keyboard, and only its own button takes touches.
  const place =
    sheets > 0 || toast?.typing
      ? { top: top + StyleSheet.value(sheets > 0 ? '$spaceS' : '$headerHeight') }
      : { bottom: bottom + StyleSheet.value('$headerHeight + $spaceXL') };

  return (
    <ToastContext value={show}>
      <SheetCountContext value={setSheets}>{children}</SheetCountContext>
      <View role="status" style={[style.place, place]}>
        {toast && (
          <View row style={style.toast}>
            <View flex row style={style.words}>
              <Icon glyph={toast.error ? GLYPH.alert : GLYPH.done} inverse />
              <Text bold caption inverse>
                {toast.text}
              </Text>
            </View>
            {toast.action && (
              <Touch onPress={handleAction} style={style.action}>
                <Text bold caption inverse style={style.link}>
                  {toast.action.text}
                </Text>
              </Touch>
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
};

ToastProvider.propTypes = { children: PropTypes.node };

export { SheetCountContext, ToastContext, ToastProvider };
