import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { DateField, Field, FormCard, Select } from '../../components';
import { ConflictNotice } from '../../components/ConflictNotice';
import { useDeletePlan } from '../../components/hooks/useDeletePlan';
import { PlanForm, usePlanForm } from '../../components/PlanForm';
import { GLYPH } from '../../modules/icons';
import { entrySchema } from '../../modules/planForms';
import { TEXT } from '../../modules/strings';
import { ENTRY_TYPES } from '../../modules/trips';
import { selectRecord } from '../../store';

const TYPES = ENTRY_TYPES.map((value) => ({
  glyph: GLYPH.entryType[value],
  text: TEXT.plans.entryTypes[value],
  value,
}));

const EditItinerary = ({ route }) => {
  const deletePlan = useDeletePlan();
  const [trip] = useState(useSelector((state) => selectRecord(state, route.params.trip)));
  const form = usePlanForm({
    blank: () => ({
      type: 'flight',
      title: '',
      startsAt: `${trip.data.startDate}T09:00`,
      endsAt: null,
      location: '',
      confirmation: '',
    }),
    id: route.params.id,
    kind: 'entry',
    parent: trip.id,
    schemaFor: () => entrySchema(trip.data),
  });

  const handleDelete = async () => {
    if (await deletePlan(form.opened)) form.leave();
  };

  return (
    <PlanForm
      actions={form.opened ? [{ glyph: GLYPH.trash, label: TEXT.common.delete, onPress: handleDelete }] : []}
      form={form}
      subtitle={TEXT.plans.localTimes}
      title={form.opened ? TEXT.plans.editItinerary : TEXT.plans.addItinerary}
    >
      {form.opened && <ConflictNotice record={form.opened} />}
      <FormCard>
        <Select {...form.field('type')} label={TEXT.plans.type} options={TYPES} />
        <Field {...form.field('title')} label={TEXT.plans.title} />
        <DateField {...form.field('startsAt')} time label={TEXT.plans.startsAt} />
        <DateField {...form.field('endsAt')} optional time label={TEXT.plans.endsAt} />
        <Field {...form.field('location')} label={TEXT.plans.location} />
        <Field {...form.field('confirmation')} exact label={TEXT.plans.confirmation} />
      </FormCard>
    </PlanForm>
  );
};

EditItinerary.propTypes = {
  route: PropTypes.object.isRequired,
};

export { EditItinerary };
