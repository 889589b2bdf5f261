import PropTypes from 'prop-types';
import React from 'react';

import { DateField, Field, FormCard } from '../../components';
import { PlanForm, usePlanForm } from '../../components/PlanForm';
import { tripSchema } from '../../modules/planForms';
import { TEXT } from '../../modules/strings';

const EditTrip = ({ route }) => {
  const form = usePlanForm({
    blank: () => ({ title: '', startDate: '', endDate: '' }),
    id: route.params.id,
    kind: 'trip',
    schemaFor: () => tripSchema,
    suggest: () => ['travel_accounts'],
  });

  return (
    <PlanForm form={form} title={form.opened ? TEXT.plans.editTrip : TEXT.plans.newTrip}>
      <FormCard>
        <Field {...form.field('title')} label={TEXT.plans.title} />
        <DateField {...form.field('startDate')} label={TEXT.plans.startDate} />
        <DateField {...form.field('endDate')} label={TEXT.plans.endDate} />
      </FormCard>
    </PlanForm>
  );
};

EditTrip.propTypes = {
  route: PropTypes.object.isRequired,
};

export { EditTrip };
