import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useSelector } from 'react-redux';

import { daysBetween, formatDay } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { isDue } from '../../modules/payments';
import { TEXT } from '../../modules/strings';
import { selectReadablePayments } from '../../store/plans';
import { selectReminding } from '../../store/reminders';
import { Banner } from '../Banner';
import { useToday } from '../hooks/useToday';
import { PaymentRow } from '../PaymentRow';
import { Section } from '../Section';

const SHOWN = 3;

const DueBanner = () => {
  const navigation = useNavigation();
  const payments = useSelector(selectReadablePayments);
  const reminding = useSelector(selectReminding);
  const today = useToday();
  const due = payments.filter(({ data }) => isDue(data, today));
  if (reminding || !due.length) return null;

  const lineOf = ({ data }) =>
    `${data.payee}: ${TEXT.plans.due(daysBetween(today, data.nextDue), formatDay(data.nextDue))}`;

  return (
    <Banner
      action={{ text: TEXT.plans.seePayments, onPress: () => navigation.navigate('tabs', { screen: 'payments' }) }}
      glyph={GLYPH.reminder}
      text={due.slice(0, SHOWN).map(lineOf).join('\n')}
      title={TEXT.plans.dueBanner(due.length)}
    />
  );
};

const DuePayments = () => {
  const payments = useSelector(selectReadablePayments);
  const today = useToday();
  if (!payments.length) return null;

  return (
    <Section title={TEXT.plans.nextPayments}>
      {payments.slice(0, SHOWN).map((record) => (
        <PaymentRow key={record.id} record={record} today={today} />
      ))}
    </Section>
  );
};

export { DueBanner, DuePayments };
