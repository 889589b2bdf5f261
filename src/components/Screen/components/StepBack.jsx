import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PropTypes from 'prop-types';

// iOS's swipe pops. Android's and the browser's buttons go back from outside every screen, so they have no source.
const isSystemBack = ({ source, type }) => type === 'POP' || (type === 'GO_BACK' && !source);

// On a later step of a screen, the system's Back does what the header's does, and does not drop every step.
const StepBack = ({ onBack }) => {
  const navigation = useNavigation();

  usePreventRemove(true, ({ data: { action } }) => (isSystemBack(action) ? onBack() : navigation.dispatch(action)));

  return null;
};

StepBack.propTypes = { onBack: PropTypes.func.isRequired };

export { StepBack };
