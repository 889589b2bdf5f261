import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Setting.style';
import { GLYPH } from '../../modules/icons';
import { Disc } from '../Disc';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

const Setting = ({ caption, danger, glyph, title, onPress }) => {
  const Body = onPress ? Touch : View;

  return (
    <Body {...(onPress && { onPress })} style={style.setting}>
      {glyph && <Disc accent={!danger} glyph={glyph} square />}
      <View flex>
        <Text error={danger}>{title}</Text>
        {caption ? (
          <Text caption muted>
            {caption}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon glyph={GLYPH.forward} muted />}
    </Body>
  );
};

Setting.propTypes = {
  caption: PropTypes.node,
  danger: PropTypes.bool,
  glyph: PropTypes.string,
  title: PropTypes.string,
  onPress: PropTypes.func,
};

export { Setting };
