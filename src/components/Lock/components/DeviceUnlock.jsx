import PropTypes from 'prop-types';
import React, { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { askDevice } from '../../../services/lock';
import { selectAway } from '../../../store/lock';
import { Banner } from '../../Banner';
import { Button } from '../../Button';
import { View } from '../../View';

const DeviceUnlock = ({ onUnlock }) => {
  const away = useSelector(selectAway);
  const asked = useRef(false);
  const [refused, setRefused] = useState(false);

  const handleUnlock = useCallback(async () => {
    asked.current = true;
    if (await askDevice(TEXT.lock.prompt)) onUnlock();
    else setRefused(true);
  }, [onUnlock]);

  // It asks by itself only once: the prompt makes the app leave and come back, which would otherwise ask for ever.
  useEffect(() => {
    if (!away && !asked.current) handleUnlock();
  }, [away, handleUnlock]);

  return (
    <View gap>
      {refused && <Banner error text={TEXT.lock.notUnlocked} />}
      <Button accent glyph={GLYPH.biometrics} onPress={handleUnlock}>
        {TEXT.lock.unlock}
      </Button>
    </View>
  );
};

DeviceUnlock.propTypes = { onUnlock: PropTypes.func.isRequired };

export { DeviceUnlock };
