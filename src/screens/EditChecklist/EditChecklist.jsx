import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Entries } from './components/Entries';
import { Field, FormCard, Select } from '../../components';
import { PlanForm, usePlanForm } from '../../components/PlanForm';
import { titleOf } from '../../modules/items';
import { checklistSchema } from '../../modules/planForms';
import { TEXT } from '../../modules/strings';
import { selectRecord, vault } from '../../store';
import { selectTrips } from '../../store/plans';

const EditChecklist = ({ route }) => {
  const source = useSelector((state) => selectRecord(state, route.params.copy));
  const trips = useSelector(selectTrips).filter(({ data }) => data);
  const trip = trips.find(({ id }) => id === route.params.trip);

  const form = usePlanForm({
    blank: () => ({
      title: trip ? TEXT.plans.packingFor(trip.data.title) : source ? TEXT.plans.copyTitle(source.data.title) : '',
      trip: trip?.id ?? null,
      entries: (source?.data.entries ?? [{ text: '' }]).map(({ text }) => ({ id: vault.newId(), text })),
    }),
    id: route.params.id,
    kind: 'checklist',
    schemaFor: () => checklistSchema,
    // A copy stays with the people who could read its source.
    suggest: () => [source?.category, trip?.category, 'procedures'],
  });

  const tripOptions = [
    { text: TEXT.plans.noTrip, value: '' },
    ...trips.map((each) => ({ text: titleOf(each), value: each.id })),
  ];

  return (
    <PlanForm form={form} title={form.opened ? TEXT.plans.editChecklist : TEXT.plans.newChecklist}>
      <FormCard>
        <Field {...form.field('title')} label={TEXT.plans.title} />
        {trips.length > 0 && (
          <Select
            label={TEXT.plans.trip}
            options={tripOptions}
            value={trips.find(({ id }) => id === form.values.trip)?.id ?? ''}
            onChange={(id) => form.update(() => ({ trip: id || null }))}
          />
        )}
      </FormCard>
      <Entries form={form} />
    </PlanForm>
  );
};

EditChecklist.propTypes = {
  route: PropTypes.object.isRequired,
};

export { EditChecklist };
