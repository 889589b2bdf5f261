import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectCovered } from '../../store/lock';

// Whether a secret shows. Leaving the screen or the app masks it again.
const useReveal = () => {
  const [revealed, setRevealed] = useState(false);
  const covered = useSelector(selectCovered);
  const away = !useIsFocused() || covered;

  if (revealed && away) setRevealed(false);

  return [revealed && !away, setRevealed];
};

export { useReveal };
