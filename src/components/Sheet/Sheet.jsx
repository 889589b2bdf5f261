import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React, { useContext, useEffect, useState } from 'react';
import { Animated, Platform, Pressable } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { style } from './Sheet.style';
import { useSheetKeys } from './useSheetKeys';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { useTheme } from '../../theme';
import { ClearView } from '../ClearView';
import { IconButton } from '../IconButton';
import { Scroller } from '../Scroller';
import { Text } from '../Text';
import { SheetCountContext } from '../Toast';
import { View } from '../View';

const RISE = { duration: 180, toValue: 0, useNativeDriver: Platform.OS !== 'web' };

const Sheet = ({ children, footer, title, onClose }) => {
  const { wide } = useTheme();
  const countSheets = useContext(SheetCountContext);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(StyleSheet.value('$spaceXXL')));

  useEffect(() => {
    const animation = Animated.timing(offset, RISE);
    animation.start();

    return () => animation.stop();
  }, [offset]);

  useEffect(() => {
    countSheets((count) => count + 1);

    return () => countSheets((count) => count - 1);
  }, [countSheets]);

  const handleClose = () => (onClose ? onClose() : navigation.goBack());
  const keys = useSheetKeys(handleClose);
  const placed = {
    marginTop: insets.top + StyleSheet.value('$spaceL'),
    paddingBottom: (wide ? 0 : insets.bottom) + StyleSheet.value('$spaceM'),
    transform: [{ translateY: offset }],
  };

  return (
    <ClearView style={[style.veil, wide && style.centred]}>
      <Pressable accessible={false} aria-hidden tabIndex={-1} onPress={handleClose} style={style.outside} />
      <Animated.View
        {...keys}
        aria-label={title}
        aria-modal
        role="dialog"
        onAccessibilityEscape={handleClose}
        style={[style.sheet, wide && style.floating, placed]}
      >
        <IconButton
          glyph={wide ? GLYPH.close : GLYPH.expand}
          label={TEXT.common.close}
          onPress={handleClose}
          style={wide ? style.cross : style.close}
        />
        <Scroller contentContainerStyle={style.content} style={style.scroll}>
          {title ? (
            <Text center heading title>
              {title}
            </Text>
          ) : null}
          {children}
        </Scroller>
        {footer ? <View style={style.footer}>{footer}</View> : null}
      </Animated.View>
    </ClearView>
  );
};

Sheet.propTypes = {
  children: PropTypes.node,
  footer: PropTypes.node,
  title: PropTypes.string,
  onClose: PropTypes.func,
};

export { Sheet };
