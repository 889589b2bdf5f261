import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { formatDay, formatTime, isDay, isDayTime, toDay, toDayTime } from '../../../modules/days';
import { GLYPH } from '../../../modules/icons';
import { useTheme } from '../../../theme';
import { Picked } from '../../Picked';

const DateInput = ({ label, time, value, onChange }) => {
  const { dark } = useTheme();
  const [open, setOpen] = useState(false);

  const valid = time ? isDayTime(value) : isDay(value);
  const date = valid ? parseISO(value) : new Date();
  const text = valid ? [formatDay(value), time && formatTime(value)].filter(Boolean).join(', ') : value;

  const handleChange = (event, picked) => onChange(time ? toDayTime(picked) : toDay(picked));

  // Android has one dialog for the day and another for the time.
  const handleDay = (event, day) =>
    time
      ? DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: handleChange })
      : handleChange(event, day);

  const handlePress = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      return DateTimePickerAndroid.open({ mode: 'date', value: date, onValueChange: handleDay });

    // The calendar opens on today, and reports no change when today is tapped.
    if (!open && !value) handleChange(undefined, date);
    setOpen(!open);
  };

  return (
    <>
      <Picked glyph={GLYPH.calendar} label={label} text={text} onPress={handlePress} />
      {open && (
        <DateTimePicker
          display="inline"
          mode={time ? 'datetime' : 'date'}
          themeVariant={dark ? 'dark' : 'light'}
          value={date}
          onValueChange={handleChange}
        />
      )}
    </>
  );
};

DateInput.propTypes = {
  label: PropTypes.string.isRequired,
  time: PropTypes.bool,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

export { DateInput };
