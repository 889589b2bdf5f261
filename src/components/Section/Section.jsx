import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Section.style';
import { Button } from '../Button';
import { Text } from '../Text';
import { View } from '../View';

const Section = ({ action, children, small, title }) => (
  <View style={style.section}>
    <View row spaceBetween>
      <Text aria-level={2} bold caption={small} heading serif={!small} subtitle={!small}>
        {title}
      </Text>
      {action && (
        <Button label={action.label} plain small onPress={action.onPress}>
          {action.text}
        </Button>
      )}
    </View>
    {children ? <View>{children}</View> : null}
  </View>
);

Section.propTypes = {
  action: PropTypes.object,
  children: PropTypes.node,
  small: PropTypes.bool,
  title: PropTypes.string,
};

export { Section };
