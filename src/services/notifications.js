import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { TEXT } from '../modules/strings';

const CHANNEL = 'reminders';

// Without a handler, a reminder that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldPlaySound: true,
    shouldSetBadge: false,
    shouldShowBanner: true,
    shouldShowList: true,
  }),
});

const toPermission = ({ canAskAgain, granted }) => {
  if (granted) return 'granted';

  return canAskAgain ? 'ask' : 'denied';
};

const addChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    importance: Notifications.AndroidImportance.HIGH,
    name: TEXT.plans.reminders,
  });
};

const readPermission = async () => toPermission(await Notifications.getPermissionsAsync());

const askPermission = async () => {
  // Android 13 shows its question only once the app has a channel.
  await addChannel();

  return toPermission(await Notifications.requestPermissionsAsync());
};

const openNotificationSettings = () => Linking.openSettings();

const schedule = async (reminders) => {
  await addChannel();
  const wanted = new Set(reminders.map(({ id }) => id));
  const stale = (await Notifications.getAllScheduledNotificationsAsync()).filter(
    ({ identifier }) => !wanted.has(identifier),
  );
  for (const { identifier } of stale) await Notifications.cancelScheduledNotificationAsync(identifier);

  // An identifier replaces its earlier request, so being killed half way loses no reminder.
  for (const { at, body, id, title } of reminders) {
    // iOS refuses a time that has just passed.
    if (at <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { body, sound: true, title },
      trigger: { channelId: CHANNEL, date: at, type: Notifications.SchedulableTriggerInputTypes.DATE },
    });
  }
};

let scheduling = Promise.resolve();

// Calls run in turn, so the last one decides.
const replaceReminders = (reminders) => {
  const run = () => schedule(reminders);
  scheduling = scheduling.then(run, run);

  return scheduling;
};

export { askPermission, openNotificationSettings, readPermission, replaceReminders };
