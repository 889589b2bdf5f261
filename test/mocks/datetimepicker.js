// Android's dialogs are dismissed unless a test answers them, with the helpers in the library's jest folder.
const dialog = () => ({ dismiss: async () => true, open: async () => ({ action: 'dismissedAction' }) });

['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker'].forEach((name) =>
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, dialog),
);
