// React Navigation listens to Android's back button itself.
const watchBackButton = () => undefined;

export { watchBackButton };
