import PropTypes from 'prop-types';
import { unstable_createElement as createElement } from 'react-native-web';

import { style } from './DateInput.style';
import { useTheme } from '../../../theme';

const DateInput = ({ label, time, value, onChange }) => {
  const { dark } = useTheme();

  return createElement('input', {
    'aria-label': label,
    max: time ? '9999-12-31T23:59' : '9999-12-31',
    style: [style.input, dark && style.dark],
    type: time ? 'datetime-local' : 'date',
    value,
    onChange: (event) => onChange(event.target.value),
  });
};

DateInput.propTypes = {
  label: PropTypes.string.isRequired,
  time: PropTypes.bool,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};

export { DateInput };
