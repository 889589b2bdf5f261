import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { useToday } from '../../components/hooks/useToday';
import { PaymentRow } from '../../components/PaymentRow';
import { PlanList } from '../../components/PlanList';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectPayments } from '../../store/plans';

const Payments = ({ navigation }) => {
  const payments = useSelector(selectPayments);
  const today = useToday();

  return (
    <PlanList
      addText={TEXT.plans.newPayment}
      data={payments}
      empty={{ glyph: GLYPH.payment, text: TEXT.plans.paymentsEmptyText, title: TEXT.plans.paymentsEmpty }}
      renderItem={({ item }) => <PaymentRow record={item} today={today} />}
      title={TEXT.plans.payments}
      onAdd={() => navigation.navigate('editPayment', {})}
    />
  );
};

Payments.propTypes = {
  navigation: PropTypes.object.isRequired,
};

export { Payments };
