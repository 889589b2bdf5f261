import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Row } from '../../components';
import { useToday } from '../../components/hooks/useToday';
import { PlanList } from '../../components/PlanList';
import { GLYPH } from '../../modules/icons';
import { titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { formatTripDays } from '../../modules/trips';
import { selectTrips } from '../../store/plans';

const Trips = ({ navigation }) => {
  const today = useToday();
  const trips = useSelector(selectTrips);

  const renderTrip = ({ item }) => (
    <Row
      accent={item.data?.startDate <= today && today <= item.data.endDate}
      caption={item.data && formatTripDays(item.data)}
      glyph={item.data ? GLYPH.trip : GLYPH.lock}
      title={titleOf(item)}
      onPress={() => navigation.navigate('trip', { id: item.id })}
    />
  );

  return (
    <PlanList
      addText={TEXT.plans.newTrip}
      data={trips}
      empty={{ glyph: GLYPH.trip, text: TEXT.plans.tripsEmptyText, title: TEXT.plans.tripsEmpty }}
      renderItem={renderTrip}
      title={TEXT.plans.trips}
      onAdd={() => navigation.navigate('editTrip', {})}
    />
  );
};

Trips.propTypes = {
  navigation: PropTypes.object.isRequired,
};

export { Trips };
