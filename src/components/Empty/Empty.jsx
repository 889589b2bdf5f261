import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Empty.style';
import { Button } from '../Button';
import { Disc } from '../Disc';
import { Text } from '../Text';
import { View } from '../View';

const Empty = ({ action, children, glyph, text, title }) => (
  <View style={style.empty}>
    {glyph && <Disc glyph={glyph} large />}
    <View style={style.words}>
      <Text aria-level={2} center heading serif subtitle>
        {title}
      </Text>
      {text ? (
        <Text center muted>
          {text}
        </Text>
      ) : null}
    </View>
    {action && (
      <Button accent onPress={action.onPress}>
        {action.text}
      </Button>
    )}
    {children ? <View style={style.words}>{children}</View> : null}
  </View>
);

Empty.propTypes = {
  action: PropTypes.object,
  children: PropTypes.node,
  glyph: PropTypes.string,
  text: PropTypes.node,
  title: PropTypes.string,
};

export { Empty };
