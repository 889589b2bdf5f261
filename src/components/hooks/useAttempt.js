import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useToast } from './useToast';
import { TEXT } from '../../modules/strings';
import { vault } from '../../store';

const rootOf = (navigation) => (navigation.getParent() ? rootOf(navigation.getParent()) : navigation);

const visitPaywall = (navigation, total) =>
  new Promise((resolve) => {
    navigation.dispatch(StackActions.push('paywall', { total }));
    const stop = navigation.addListener('state', () => {
      if (navigation.getState().routes.some(({ name }) => name === 'paywall')) return;
      stop();
      resolve();
    });
  });

const settle = async (command) => {
  try {
    return { ok: true, value: await command() };
  } catch (error) {
    return { error, ok: false };
  }
};

const isPremium = () => vault.getState().plan.name === 'premium';

const useAttempt = () => {
  const navigation = useNavigation();
  const toast = useToast();

  return useCallback(
    async (command, { onError } = {}) => {
      let outcome = await settle(command);

      if (outcome.error?.reason === 'limit') {
        await visitPaywall(rootOf(navigation), outcome.error.total);
        if (isPremium()) outcome = await settle(command);
      }

      if (!outcome.ok) {
        const message = TEXT.common.problem(outcome.error);
        if (onError) onError(message, outcome.error);
        else toast(message, { error: true });
      }

      return outcome;
    },
    [navigation, toast],
  );
};

export { useAttempt };
