import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectSync } from '../../store';
import { Banner } from '../Banner';

const { notice } = TEXT.sync.refused;

const RefusedNotice = ({ id }) => {
  const navigation = useNavigation();
  const isRefused = useSelector((state) => selectSync(state).refused.some((change) => change.id === id));

  return isRefused ? (
    <Banner
      accent
      action={{ text: notice.action, onPress: () => navigation.navigate('refused', { id }) }}
      glyph={GLYPH.syncProblem}
      title={notice.title}
    />
  ) : null;
};

RefusedNotice.propTypes = { id: PropTypes.string.isRequired };

export { RefusedNotice };
