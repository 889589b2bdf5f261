jest.mock('react-native-background-timer', () => {
  const { phone } = require('../phone');

  const timers = new Set();

  // A minute's timer must not keep a finished test file alive.
  const start = (callback, ms) => {
    const timer = setTimeout(callback, ms);
    timer.unref?.();
    timers.add(timer);

    return timer;
  };

  return {
    __esModule: true,
    default: {
      clearTimeout: (timer) => timers.delete(timer) && clearTimeout(timer),
      setTimeout: start,
      start: () => (phone.wakeLock = true),
      stop: () => (phone.wakeLock = false),
    },
  };
});
