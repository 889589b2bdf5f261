import React from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectLock, selectUnlockMethod } from '../../store/lock';
import { keepLock } from '../../store/lockActions';
import { Banner } from '../Banner';
import { useAttempt } from '../hooks/useAttempt';
import { useNewPin } from '../hooks/useNewPin';

// Shown where there is no screen lock to rely on, until it is taken up or turned down.
const PinOffer = () => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const newPin = useNewPin();
  const open = useSelector((state) => selectUnlockMethod(state) === 'none' && selectLock(state).kept.enabled);

  const { action, ...words } = TEXT.lock.offer;

  return open ? (
    <Banner
      {...words}
      action={{ text: action, onPress: newPin }}
      glyph={GLYPH.lock}
      onDismiss={() => attempt(() => dispatch(keepLock({ enabled: false })))}
    />
  ) : null;
};

export { PinOffer };
