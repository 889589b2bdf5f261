import { Linking } from 'react-native';

let launchedWith;

// Each launch address is handed over once. Android can open a new window, with a new one, in a running app.
const watchLinks = (listener) => {
  Linking.getInitialURL().then((url) => {
    if (url && url !== launchedWith) listener(url);
    launchedWith = url;
  });

  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));

  return () => subscription.remove();
};

export { watchLinks };
