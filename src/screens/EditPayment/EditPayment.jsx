import PropTypes from 'prop-types';
import React from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { DateField, Field, FormCard, Select } from '../../components';
import { PlanForm, usePlanForm } from '../../components/PlanForm';
import { GLYPH } from '../../modules/icons';
import { FREQUENCIES, PAYMENT_KINDS } from '../../modules/payments';
import { paymentSchema } from '../../modules/planForms';
import { TEXT } from '../../modules/strings';
import { selectReadablePayments } from '../../store/plans';
import { requestPermission } from '../../store/reminders';

const KINDS = PAYMENT_KINDS.map((value) => ({ glyph: GLYPH.paymentKind[value], text: TEXT.plans.kinds[value], value }));
const REPEATS = FREQUENCIES.map((value) => ({ text: TEXT.plans.frequencies[value], value }));

const BLANK = {
  payee: '',
  amount: '',
  kind: 'other',
  frequency: 'monthly',
  nextDue: '',
  remindDaysBefore: 3,
  lastPaidAt: null,
  note: '',
};

const EditPayment = ({ route }) => {
  const currency = useSelector((state) => selectReadablePayments(state)[0]?.data.currency ?? 'USD');
  const dispatch = useDispatch();
  const form = usePlanForm({
    blank: () => ({ ...BLANK, currency }),
    id: route.params.id,
    kind: 'payment',
    schemaFor: paymentSchema,
    suggest: ({ kind }) => (kind === 'mortgage' ? ['mortgage', 'financial_legal'] : ['financial_legal']),
    onSaved: () => dispatch(requestPermission()),
  });

  return (
    <PlanForm form={form} title={form.opened ? TEXT.plans.editPayment : TEXT.plans.newPayment}>
      <FormCard>
        <Field {...form.field('payee')} label={TEXT.plans.payee} />
        <Field {...form.field('amount')} inputMode="decimal" label={TEXT.plans.amount} />
        <Field {...form.field('currency')} exact autoCapitalize="characters" label={TEXT.plans.currency} />
        <Select {...form.field('kind')} label={TEXT.plans.kind} options={KINDS} />
        <Select {...form.field('frequency')} label={TEXT.plans.frequency} options={REPEATS} />
        <DateField {...form.field('nextDue')} label={TEXT.plans.nextDue} />
        <Field {...form.field('remindDaysBefore')} inputMode="numeric" label={TEXT.plans.remindDays} />
        <Field {...form.field('note')} multiline label={TEXT.plans.note} />
      </FormCard>
    </PlanForm>
  );
};

EditPayment.propTypes = {
  route: PropTypes.object.isRequired,
};

export { EditPayment };
