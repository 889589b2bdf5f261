import { StackActions, useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { requests } from '../Dialog/requests';

const useDialog = () => {
  const navigation = useNavigation();

  return useCallback(
    (Component, props) =>
      new Promise((resolve) => {
        const id = nanoid();
        requests.set(id, { Component, props, resolve });
        Keyboard.dismiss();
        navigation.dispatch(StackActions.push('dialog', { id }));
      }),
    [navigation],
  );
};

export { useDialog };
