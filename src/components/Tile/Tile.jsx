import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Tile.style';
import { useTheme } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { View } from '../View';

const Tile = ({ accent, caption, glyph, title, ...others }) => {
  useTheme();

  return (
    <Card {...others} accent={accent} style={[style.tile, others.style]}>
      <Icon glyph={glyph} onAccent={accent} />
      <View>
        <Text bold numberOfLines={3} onAccent={accent} style={style.title}>
          {title}
        </Text>
        {caption ? (
          <Text caption muted onAccent={accent}>
            {caption}
          </Text>
        ) : null}
      </View>
    </Card>
  );
};

Tile.propTypes = {
  accent: PropTypes.bool,
  caption: PropTypes.node,
  glyph: PropTypes.string.isRequired,
  title: PropTypes.string,
};

export { Tile };
