import PropTypes from 'prop-types';
import React from 'react';

import { style } from './ActionTiles.style';
import { useTheme } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { View } from '../View';

const ActionTiles = ({ actions }) => {
  useTheme();

  return (
    <View style={style.tiles}>
      {actions.filter(Boolean).map(({ accent, glyph, label, text, onPress }) => (
        <Card accent={accent} key={text} label={label} outlined onPress={onPress} style={style.tile}>
          <Icon glyph={glyph} onAccent={accent} />
          <Text bold caption onAccent={accent}>
            {text}
          </Text>
        </Card>
      ))}
    </View>
  );
};

ActionTiles.propTypes = { actions: PropTypes.array.isRequired };

export { ActionTiles };
