import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { style } from './Lock.style';
import { useTheme } from '../../theme';
import { Logo } from '../Logo';
import { View } from '../View';
import { LockScreen } from './components/LockScreen';
import { Overlay } from './components/Overlay';
import { useAutoLock } from './useAutoLock';
import { selectAway, selectLocked } from '../../store/lock';

// Screens stay mounted under the lock, so that a half-filled form or an open picker is still there afterwards.
const Lock = ({ children }) => {
  useTheme();
  useAutoLock();
  const away = useSelector(selectAway);
  const locked = useSelector(selectLocked);

  return (
    <>
      <View aria-hidden={locked} collapsable={false} flex inert={locked} style={locked && style.hidden}>
        {children}
      </View>
      {locked && (
        <Overlay>
          <LockScreen />
        </Overlay>
      )}
      {away && (
        <Overlay style={style.cover} testID="cover">
          <Logo />
        </Overlay>
      )}
    </>
  );
};

Lock.propTypes = { children: PropTypes.node };

export { Lock };
