import PropTypes from 'prop-types';
import React from 'react';

import { style } from './Failure.style';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { Empty } from '../Empty';
import { Screen } from '../Screen';
import { View } from '../View';

const Failure = ({ action = TEXT.common.retry, text, title, onRetry }) => (
  <Screen>
    <View flex role="alert" style={style.middle}>
      <Empty action={{ text: action, onPress: onRetry }} glyph={GLYPH.alert} text={text} title={title} />
    </View>
  </Screen>
);

Failure.propTypes = {
  action: PropTypes.string,
  text: PropTypes.string,
  title: PropTypes.string,
  onRetry: PropTypes.func.isRequired,
};

export { Failure };
