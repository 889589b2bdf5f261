// A page cannot schedule a notification for after it is closed, so Home's due banner does the job.
const readPermission = async () => 'unavailable';

const nothing = async () => {};

export {
  readPermission as askPermission,
  nothing as openNotificationSettings,
  readPermission,
  nothing as replaceReminders,
};
