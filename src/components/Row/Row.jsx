import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Row.style';
import { Disc } from '../Disc';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

const Row = ({ accent, caption, detail, error, glyph, label, left, lines = 2, right, title, onPress, ...others }) => {
  const Body = onPress ? Touch : View;

  return (
    <View row style={style.row}>
      <Body {...others} {...(onPress && { label, onPress })} style={style.body}>
        {left ?? (glyph && <Disc accent={accent} glyph={glyph} />)}
        <View flex>
          <Text bold numberOfLines={lines}>
            {title}
          </Text>
          {caption ? (
            <Text caption error={error} muted numberOfLines={lines}>
              {caption}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text caption style={style.detail}>
            {detail}
          </Text>
        ) : null}
      </Body>
      {right}
    </View>
  );
};

Row.propTypes = {
  accent: PropTypes.bool,
  caption: PropTypes.node,
  detail: PropTypes.node,
  error: PropTypes.bool,
  glyph: PropTypes.string,
  label: PropTypes.string,
  left: PropTypes.node,
  lines: PropTypes.number,
  right: PropTypes.node,
  title: PropTypes.node,
  onPress: PropTypes.func,
};

export { Row };
