import React from 'react';

import { Field } from '../Field';

const PinField = (props) => (
  <Field exact inputMode="numeric" keyboardType="number-pad" maxLength={12} secureTextEntry {...props} />
);

export { PinField };
