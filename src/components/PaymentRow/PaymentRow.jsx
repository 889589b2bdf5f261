import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';

import { formatAmount } from '../../modules/amounts';
import { daysBetween, formatDay } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { titleOf } from '../../modules/items';
import { isDue } from '../../modules/payments';
import { TEXT } from '../../modules/strings';
import { Row } from '../Row';

const describe = (data, today) => ({
  accent: isDue(data, today),
  caption: `${TEXT.plans.due(daysBetween(today, data.nextDue), formatDay(data.nextDue))} · ${
    TEXT.plans.kinds[data.kind]
  }`,
  detail: formatAmount(data),
  error: data.nextDue < today,
  glyph: GLYPH.paymentKind[data.kind],
});

const PaymentRow = ({ record, today }) => {
  const navigation = useNavigation();

  return (
    <Row
      {...(record.data ? describe(record.data, today) : { glyph: GLYPH.lock })}
      title={titleOf(record)}
      onPress={() => navigation.navigate('payment', { id: record.id })}
    />
  );
};

PaymentRow.propTypes = {
  record: PropTypes.object.isRequired,
  today: PropTypes.string.isRequired,
};

export { PaymentRow };
