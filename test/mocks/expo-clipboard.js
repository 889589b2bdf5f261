jest.mock('expo-clipboard', () => {
  let held = '';

  return {
    getStringAsync: async () => held,
    setStringAsync: async (text) => {
      held = text;

      return true;
    },
  };
});
