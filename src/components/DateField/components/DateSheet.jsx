import DateTimePicker from '@react-native-community/datetimepicker';
import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { TEXT } from '../../../modules/strings';
import { useTheme } from '../../../theme';
import { Button } from '../../Button';
import { Sheet } from '../../Sheet';
import { View } from '../../View';

// iOS's calendar sets its own width, which is more than a form's row has.
const DateSheet = ({ date, label, time, onClose }) => {
  const { dark } = useTheme();
  const [picked, setPicked] = useState(date);

  return (
    <Sheet
      footer={
        <Button accent onPress={() => onClose(picked)}>
          {TEXT.common.done}
        </Button>
      }
      title={label}
    >
      <View align="center">
        <DateTimePicker
          display="inline"
          mode={time ? 'datetime' : 'date'}
          themeVariant={dark ? 'dark' : 'light'}
          value={picked}
          onValueChange={(event, next) => setPicked(next)}
        />
      </View>
    </Sheet>
  );
};

DateSheet.propTypes = {
  date: PropTypes.instanceOf(Date).isRequired,
  label: PropTypes.string.isRequired,
  time: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
};

export { DateSheet };
