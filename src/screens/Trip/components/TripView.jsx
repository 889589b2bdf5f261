import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { ItineraryRow } from './ItineraryRow';
import { Banner, Button, Empty, ListScreen, Row } from '../../../components';
import { ChecklistRow } from '../../../components/ChecklistRow';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { useNewChecklist } from '../../../components/hooks/useNewChecklist';
import { formatWeekday } from '../../../modules/days';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { formatTripDays, groupByDay, isOutside } from '../../../modules/trips';
import { selectChildren } from '../../../store';
import { selectChecklists } from '../../../store/plans';

const TripView = ({ header, mayEdit, record }) => {
  const entries = useSelector((state) => selectChildren(state, record.id));
  const handlePacking = useNewChecklist(record.id);
  const navigation = useNavigation();
  const packing = useSelector(selectChecklists).filter(({ data }) => data?.trip === record.id);

  const outside = entries.filter(({ data }) => data && isOutside(data, record.data)).length;
  const sections = groupByDay(entries).map(({ data, day }) => ({ data, key: day, title: day && formatWeekday(day) }));

  const footer = (
    <Button accent glyph={GLYPH.add} onPress={() => navigation.navigate('editItinerary', { trip: record.id })}>
      {TEXT.plans.addItinerary}
    </Button>
  );

  return (
    <ListScreen
      {...header}
      empty={<Empty glyph={GLYPH.calendar} text={TEXT.plans.itineraryEmptyText} title={TEXT.plans.itineraryEmpty} />}
      footer={mayEdit ? footer : undefined}
      renderItem={({ item }) => <ItineraryRow mayEdit={mayEdit} record={item} trip={record.data} />}
      sections={sections}
      subtitle={formatTripDays(record.data)}
    >
      <ConflictNotice record={record} />
      {outside > 0 && (
        <Banner error glyph={GLYPH.warning} text={TEXT.plans.outsideText} title={TEXT.plans.outsideCount(outside)} />
      )}
      {packing.map((checklist) => (
        <ChecklistRow key={checklist.id} record={checklist} />
      ))}
      {mayEdit && !packing.length && (
        <Row glyph={GLYPH.checklist} title={TEXT.plans.addPacking} onPress={handlePacking} />
      )}
    </ListScreen>
  );
};

TripView.propTypes = {
  header: PropTypes.object.isRequired,
  mayEdit: PropTypes.bool,
  record: PropTypes.object.isRequired,
};

export { TripView };
