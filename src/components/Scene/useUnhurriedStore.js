import { useMemo } from 'react';
import { useStore } from 'react-redux';

const DELAY_MS = 300;

// The screen just behind the one in front is the next to show, so it does not wait.
const delayFor = ({ routes, type }, key) => (type === 'stack' && routes.at(-2)?.key === key ? 0 : DELAY_MS);

// The store as one screen sees it. While the screen is covered it hears of changes late and together, in a task of its
// own, so a save redraws only the screen in front. It catches up as soon as it is back in front.
const unhurried = (store, navigation, key) => ({
  ...store,

  subscribe: (listener) => {
    let timer;

    const tell = () => {
      clearTimeout(timer);
      timer = undefined;
      listener();
    };

    const tellLater = () => (timer ??= setTimeout(tell, delayFor(navigation.getState(), key)));

    const stops = [
      store.subscribe(() => (navigation.isFocused() ? tell() : tellLater())),
      navigation.addListener('focus', () => timer && tell()),
      () => clearTimeout(timer),
    ];

    return () => stops.forEach((stop) => stop());
  },
});

const useUnhurriedStore = ({ navigation, route: { key } }) => {
  const store = useStore();

  return useMemo(() => unhurried(store, navigation, key), [key, navigation, store]);
};

export { useUnhurriedStore };
