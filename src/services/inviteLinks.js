import { Linking } from 'react-native';

let launched = false;

// The launch address stays the same for as long as the app runs, so it is handed over once.
const watchLinks = (listener) => {
  if (!launched) Linking.getInitialURL().then((url) => url && listener(url));
  launched = true;

  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));

  return () => subscription.remove();
};

export { watchLinks };
