jest.mock('react-native/Libraries/AppState/AppState', () => {
  const { listen, phone } = require('../phone');

  return {
    __esModule: true,
    default: {
      addEventListener: (event, listener) => listen(`app:${event}`, listener),
      get currentState() {
        return phone.appState;
      },
      isAvailable: true,
    },
  };
});
