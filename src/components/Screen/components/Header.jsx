import { BlurView } from 'expo-blur';
import PropTypes from 'prop-types';
import React from 'react';
import { useWindowDimensions } from 'react-native';
import StyleSheet from 'react-native-extended-stylesheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { style } from './Header.style';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { useTheme } from '../../../theme';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { View } from '../../View';

// The heading font's average letter, as a share of its size.
const LETTER_WIDTH = 0.56;

const Header = ({ actions = [], headerTitle, title, onBack }) => {
  const { dark, fontScale } = useTheme();
  const { top } = useSafeAreaInsets();
  const inset = { paddingTop: top };
  const buttons = actions.filter(Boolean);

  // A household's name may be long. It is set smaller, and on two lines if they fit, before it is cut short.
  const { width } = useWindowDimensions();
  const room = width - StyleSheet.value('$spaceM * 2') - buttons.length * StyleSheet.value('$target + $spaceXS');
  const long =
    title?.length * StyleSheet.value('$fontSizeTitle') * LETTER_WIDTH >
    Math.min(room, StyleSheet.value('$columnWidth * 0.75'));

  return (
    <BlurView intensity={40} style={style.header} tint={dark ? 'dark' : 'default'}>
      <View style={[style.veil, inset]}>
        <View row style={style.bar}>
          {onBack && <IconButton glyph={GLYPH.back} label={TEXT.common.back} solid onPress={onBack} />}
          <View flex>
            {title ? (
              <Text heading numberOfLines={long && fontScale < 1.2 ? 2 : 1} style={long && style.long} title>
                {title}
              </Text>
            ) : null}
            {headerTitle && !title ? (
              <Text bold numberOfLines={1} style={onBack && style.small}>
                {headerTitle}
              </Text>
            ) : null}
          </View>
          {buttons.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      </View>
    </BlurView>
  );
};

Header.propTypes = {
  actions: PropTypes.array,
  headerTitle: PropTypes.node,
  title: PropTypes.string,
  onBack: PropTypes.func,
};

export { Header };
