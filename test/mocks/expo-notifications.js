// `phone` is the system's side: what the user answers when asked, and the pending requests by identifier.
jest.mock('expo-notifications', () => {
  const phone = {
    reset: () =>
      Object.assign(phone, {
        answer: 'granted',
        asked: 0,
        channelOff: false,
        pending: new Map(),
        status: 'undetermined',
      }),
  };
  phone.reset();

  const getPermissionsAsync = async () => ({
    canAskAgain: phone.status !== 'denied',
    expires: 'never',
    granted: phone.status === 'granted',
    status: phone.status,
  });

  return {
    phone,
    AndroidImportance: { HIGH: 6, NONE: 2 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    cancelScheduledNotificationAsync: async (identifier) => {
      phone.pending.delete(identifier);
    },
    getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
    getPermissionsAsync,
    requestPermissionsAsync: () => {
      phone.asked += 1;
      if (phone.status === 'undetermined') phone.status = phone.answer;

      return getPermissionsAsync();
    },
    scheduleNotificationAsync: async (request) => {
      phone.pending.set(request.identifier, request);

      return request.identifier;
    },
    // It answers with the channel as stored, whose importance only the user can change.
    setNotificationChannelAsync: async (id, channel) => ({
      id,
      ...channel,
      ...(phone.channelOff && { importance: 2 }),
    }),
    setNotificationHandler: () => {},
  };
});
