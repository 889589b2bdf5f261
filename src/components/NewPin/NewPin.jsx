import PropTypes from 'prop-types';
import React, { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { isPin } from '../../modules/appLock';
import { TEXT } from '../../modules/strings';
import { setPin } from '../../store/lockActions';
import { Button } from '../Button';
import { FormCard } from '../FormCard';
import { PinField } from '../PinField';
import { Text } from '../Text';
import { View } from '../View';

const NewPin = ({ onDone }) => {
  const dispatch = useDispatch();
  const repeatRef = useRef();
  const [first, setFirst] = useState('');
  const [repeat, setRepeat] = useState('');
  const [errors, setErrors] = useState({});

  const handleSave = async () => {
    if (!isPin(first)) return setErrors({ first: TEXT.lock.pinFormat });
    if (repeat !== first) return setErrors({ repeat: TEXT.lock.pinMismatch });

    await dispatch(setPin(first)).then(onDone, (error) => setErrors({ repeat: TEXT.common.problem(error) }));
  };

  return (
    <View gap>
      <Text center muted>
        {TEXT.lock.pinText}
      </Text>
      <FormCard>
        <PinField
          autoFocus
          error={errors.first}
          hint={TEXT.lock.pinFormat}
          label={TEXT.lock.newPin}
          value={first}
          onChange={setFirst}
          onSubmit={() => repeatRef.current.focus()}
        />
        <PinField
          error={errors.repeat}
          label={TEXT.lock.repeatPin}
          ref={repeatRef}
          value={repeat}
          onChange={setRepeat}
          onSubmit={handleSave}
        />
      </FormCard>
      <Button accent onPress={handleSave}>
        {TEXT.lock.savePin}
      </Button>
    </View>
  );
};

NewPin.propTypes = { onDone: PropTypes.func };

export { NewPin };
