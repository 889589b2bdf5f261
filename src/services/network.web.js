// Only Chromium tells the kind of connection.
const isMetered = async () => navigator.connection?.type === 'cellular';

const onConnected = (listener) => window.addEventListener('online', () => listener());

export { isMetered, onConnected };
