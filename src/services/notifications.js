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

// Gives Android's channel as the user has left it: they can switch it off and leave the permission on.
const openChannel = async () =>
  Platform.OS === 'android'
    ? Notifications.setNotificationChannelAsync(CHANNEL, {
        importance: Notifications.AndroidImportance.HIGH,
        name: TEXT.plans.reminders,
      })
    : null;

// The channel comes first, since Android 13 shows its question only once the app has one.
const permissionFrom = async (request) => {
  const channel = await openChannel();
  const { canAskAgain, granted, status } = await request();
  if (!granted) return canAskAgain ? 'ask' : 'denied';

  return status === 'granted' && channel?.importance !== Notifications.AndroidImportance.NONE ? 'granted' : 'denied';
};

const readPermission = () => permissionFrom(Notifications.getPermissionsAsync);

const askPermission = () => permissionFrom(Notifications.requestPermissionsAsync);

const openNotificationSettings = () => Linking.openSettings();

const schedule = async (reminders) => {
  await openChannel();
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
