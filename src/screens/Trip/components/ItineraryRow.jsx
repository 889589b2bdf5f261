import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';

import { Row, Text } from '../../../components';
import { dayOf, formatDay, formatTime } from '../../../modules/days';
import { GLYPH } from '../../../modules/icons';
import { titleOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { isOutside } from '../../../modules/trips';

const timesOf = ({ endsAt, startsAt }) => {
  if (!endsAt) return formatTime(startsAt);
  const endDay = dayOf(endsAt) === dayOf(startsAt) ? '' : `${formatDay(dayOf(endsAt))}, `;

  return `${formatTime(startsAt)} – ${endDay}${formatTime(endsAt)}`;
};

const ItineraryRow = ({ mayEdit, record, trip }) => {
  const navigation = useNavigation();
  const { data, id, parent } = record;
  if (!data) return <Row glyph={GLYPH.lock} title={titleOf(record)} />;

  const lines = [
    `${TEXT.plans.entryTypes[data.type]} · ${timesOf(data)}`,
    data.location,
    data.confirmation && TEXT.plans.confirmationIs(data.confirmation),
  ];

  const caption = (
    <>
      {lines.filter(Boolean).join('\n')}
      {isOutside(data, trip) && <Text bold caption error>{`\n${TEXT.plans.outside}`}</Text>}
    </>
  );

  return (
    <Row
      caption={caption}
      glyph={GLYPH.entryType[data.type]}
      lines={0}
      title={titleOf(record)}
      onPress={mayEdit ? () => navigation.navigate('editItinerary', { id, trip: parent }) : undefined}
    />
  );
};

ItineraryRow.propTypes = {
  mayEdit: PropTypes.bool,
  record: PropTypes.object.isRequired,
  trip: PropTypes.object.isRequired,
};

export { ItineraryRow };
