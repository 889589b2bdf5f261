import PropTypes from 'prop-types';
import React, { createContext } from 'react';

import { style } from './FormCard.style';
import { useTheme } from '../../theme';
import { View } from '../View';

const InsideFormCard = createContext(false);

const FormCard = ({ children, ...others }) => {
  useTheme();

  return (
    <View style={[style.card, others.style]}>
      <InsideFormCard value>
        {React.Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && style.line}>
            {child}
          </View>
        ))}
      </InsideFormCard>
    </View>
  );
};

FormCard.propTypes = { children: PropTypes.node };

export { FormCard, InsideFormCard };
