import PropTypes from 'prop-types';
import React, { lazy, Suspense } from 'react';

import { style } from './QR.style';
import { View } from '../View';

const Code = lazy(() => import('react-native-qrcode-styled'));

const SIZE = 216;

// Black on white in both themes, inside a margin, as scanners expect.
const QR = ({ label, value }) => (
  <View accessible aria-label={label} role="img" style={style.paper}>
    <Suspense fallback={null}>
      <Code data={value} size={SIZE} />
    </Suspense>
  </View>
);

QR.propTypes = { label: PropTypes.string.isRequired, value: PropTypes.string.isRequired };

export { QR };
