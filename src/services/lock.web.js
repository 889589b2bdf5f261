import { isLockDue } from '../modules/appLock';

const ACTIVITY = ['input', 'keydown', 'pointerdown', 'wheel'];
const CHECK_MS = 5000;

// A page cannot use the device's screen lock, so browsers get the app's PIN.
const hasScreenLock = async () => false;

const askDevice = async () => false;

// A tab can stay in view all day. The check goes by the clock, since timers stop while a laptop sleeps.
const watchIdle = (minutes, onIdle) => {
  let lastActive = Date.now();

  const check = () => isLockDue(lastActive, Date.now(), minutes) && onIdle();
  const handleActivity = () => {
    check();
    lastActive = Date.now();
  };

  const timer = setInterval(check, CHECK_MS);
  ACTIVITY.forEach((type) => window.addEventListener(type, handleActivity, { capture: true, passive: true }));

  return () => {
    clearInterval(timer);
    ACTIVITY.forEach((type) => window.removeEventListener(type, handleActivity, { capture: true }));
  };
};

export { askDevice, hasScreenLock, watchIdle };
