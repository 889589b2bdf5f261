import { selectSetting, setSetting } from './settings';
import { askPermission, readPermission, replaceReminders } from '../services/notifications';

// `granted`, `ask`, `denied` (only the system's settings can change it) or `unavailable`.
const selectPermission = (state) => selectSetting(state, 'reminderPermission');

// Set while the phone refuses to schedule, so that Home's banner takes over.
const selectRemindersFailed = (state) => selectSetting(state, 'remindersFailed', false);

const selectReminding = (state) => selectPermission(state) === 'granted' && !selectRemindersFailed(state);

const checkPermission = () => async (dispatch) => dispatch(setSetting({ reminderPermission: await readPermission() }));

const requestPermission = () => async (dispatch, getState) => {
  if (selectPermission(getState()) === 'ask') dispatch(setSetting({ reminderPermission: await askPermission() }));
};

const replace = (plan) => async (dispatch) => {
  const remindersFailed = await plan()
    .then(replaceReminders)
    .then(
      () => false,
      () => true,
    );
  dispatch(setSetting({ remindersFailed }));
};

const scheduleReminders = ({ items, payments }) =>
  replace(async () => {
    const { planReminders } = await import('../modules/reminders');

    return planReminders({ items, now: Date.now(), payments, zone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  });

const clearReminders = () => replace(async () => []);

export { checkPermission, clearReminders, requestPermission, scheduleReminders, selectPermission, selectReminding };
