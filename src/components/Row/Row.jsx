import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Row.style';
import { useTheme } from '../../theme';
import { Disc } from '../Disc';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { View } from '../View';

const Row = ({ accent, caption, detail, error, glyph, label, left, lines = 2, right, title, onPress, ...others }) => {
  const { largeText } = useTheme();
  const Body = onPress ? Touch : View;
  // Large text gets the row's whole width, and more lines.
  const numberOfLines = largeText ? lines * 2 : lines;

  return (
    <View row style={style.row}>
      <Body {...others} {...(onPress && { label, onPress })} style={[style.body, !numberOfLines && style.top]}>
        {left ?? (glyph && <Disc accent={accent} glyph={glyph} />)}
        <View flex style={!numberOfLines && style.words}>
          <Text bold numberOfLines={numberOfLines}>
            {title}
          </Text>
          {caption ? (
            <Text caption error={error} muted numberOfLines={numberOfLines}>
              {caption}
            </Text>
          ) : null}
          {detail && largeText ? <Text caption>{detail}</Text> : null}
        </View>
        {detail && !largeText ? (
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
