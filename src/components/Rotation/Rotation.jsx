import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { TEXT } from '../../modules/strings';
import { selectSync } from '../../store';
import { Card } from '../Card';
import { Progress } from '../Progress';
import { Text } from '../Text';

const { rotation } = TEXT.family;

const Rotation = () => {
  const left = useSelector((state) => selectSync(state).rotating);
  const [most, setMost] = useState(left);

  if (left > most || (left === 0 && most > 0)) setMost(left);

  return left > 0 ? (
    <Card>
      <Text bold>{rotation.title}</Text>
      <Progress label={rotation.title} value={1 - left / Math.max(left, most)} />
      <Text caption>{rotation.text(left)}</Text>
    </Card>
  ) : null;
};

export { Rotation };
