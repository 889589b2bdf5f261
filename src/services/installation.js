// A phone keeps an app's data until the app is removed.
const keepStorage = () => {};

export { keepStorage };
