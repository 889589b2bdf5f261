import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import PropTypes from 'prop-types';
import React from 'react';
import { Keyboard, Platform } from 'react-native';

import { DateSheet } from './DateSheet';
import { formatDay, formatTime, isDay, isDayTime, toDay, toDayTime } from '../../../modules/days';
import { GLYPH } from '../../../modules/icons';
import { useDialog } from '../../hooks/useDialog';
import { Picked } from '../../Picked';

const DateInput = ({ label, time, value, onChange }) => {
  const dialog = useDialog();

  const valid = time ? isDayTime(value) : isDay(value);
  const date = valid ? parseISO(value) : new Date();
  const text = valid ? [formatDay(value), time && formatTime(value)].filter(Boolean).join(', ') : value;

  const handleChange = (event, picked) => onChange(time ? toDayTime(picked) : toDay(picked));

  // Android has one dialog for the day and another for the time.
  const handleDay = (event, day) =>
    time
      ? DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: handleChange })
      : handleChange(event, day);

  const handlePress = async () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      return DateTimePickerAndroid.open({ mode: 'date', value: date, onValueChange: handleDay });

    const picked = await dialog(DateSheet, { date, label, time });
    if (picked) handleChange(undefined, picked);
  };

  return <Picked glyph={GLYPH.calendar} label={label} text={text} onPress={handlePress} />;
};

DateInput.propTypes = {
  label: PropTypes.string.isRequired,
  time: PropTypes.bool,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

export { DateInput };
