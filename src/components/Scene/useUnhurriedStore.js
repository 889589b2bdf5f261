import { useMemo } from 'react';
import { useStore } from 'react-redux';

const DELAY_MS = 300;

// The store as one screen sees it. While the screen is covered it hears of changes late and together, in a task of its
// own, so a save redraws only the screen in front. It catches up as soon as it is back in front.
const unhurried = (store, navigation) => ({
  ...store,

  subscribe: (listener) => {
    let timer;

    const tell = () => {
      clearTimeout(timer);
      timer = undefined;
      listener();
    };

    const stops = [
      store.subscribe(() => (navigation.isFocused() ? tell() : (timer ??= setTimeout(tell, DELAY_MS)))),
      navigation.addListener('focus', () => timer && tell()),
      () => clearTimeout(timer),
    ];

    return () => stops.forEach((stop) => stop());
  },
});

const useUnhurriedStore = (navigation) => {
  const store = useStore();

  return useMemo(() => unhurried(store, navigation), [navigation, store]);
};

export { useUnhurriedStore };
