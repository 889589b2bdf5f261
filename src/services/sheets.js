import { Platform } from 'react-native';

// A sheet's fade, with some to spare. No event tells of its end.
const CLOSING_MS = 600;

let closing;

const sheetClosed = () => {
  if (Platform.OS === 'ios') closing = new Promise((resolve) => setTimeout(resolve, CLOSING_MS));
};

// On iOS, a picker or share sheet that opens over a closing sheet is dismissed with it, and then never answers.
const afterSheets = async () => closing;

export { afterSheets, sheetClosed };
