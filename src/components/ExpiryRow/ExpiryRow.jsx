import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';

import { daysBetween, formatDay, today } from '../../modules/days';
import { glyphOf, titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { Row } from '../Row';

const ExpiryRow = ({ expiry: { day, label, record } }) => {
  const navigation = useNavigation();
  const days = daysBetween(today(), day);

  return (
    <Row
      caption={`${label}: ${formatDay(day)}`}
      detail={TEXT.vault.dates.due(days)}
      error={days < 0}
      glyph={glyphOf(record)}
      title={titleOf(record)}
      onPress={() => navigation.navigate('item', { id: record.id })}
    />
  );
};

ExpiryRow.propTypes = { expiry: PropTypes.object.isRequired };

export { ExpiryRow };
