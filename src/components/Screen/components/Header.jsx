import { BlurView } from 'expo-blur';
import PropTypes from 'prop-types';
import React from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { style } from './Header.style';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { useTheme } from '../../../theme';
import { IconButton } from '../../IconButton';
import { Text } from '../../Text';
import { View } from '../../View';

const Header = ({ actions = [], headerTitle, title, onBack }) => {
  const { dark } = useTheme();
  const { top } = useSafeAreaInsets();
  const inset = { paddingTop: top };

  return (
    <BlurView intensity={40} style={style.header} tint={dark ? 'dark' : 'default'}>
      <View style={[style.veil, inset]}>
        <View row style={style.bar}>
          {onBack && <IconButton glyph={GLYPH.back} label={TEXT.common.back} solid onPress={onBack} />}
          <View flex>
            {title ? (
              <Text heading numberOfLines={1} title>
                {title}
              </Text>
            ) : null}
            {headerTitle && !title ? (
              <Text bold numberOfLines={1} style={onBack && style.small}>
                {headerTitle}
              </Text>
            ) : null}
          </View>
          {actions.filter(Boolean).map((action) => (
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
