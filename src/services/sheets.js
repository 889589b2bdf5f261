import { Platform } from 'react-native';

// A sheet's fade, with some to spare. No event tells of its end.
const CLOSING_MS = 600;

let closedAt = -Infinity;

const sheetClosed = () => {
  closedAt = performance.now();
};

// On iOS, a picker or share sheet that opens over a closing sheet is dismissed with it, and then never answers.
const afterSheets = async () => {
  const left = closedAt + CLOSING_MS - performance.now();
  if (Platform.OS === 'ios' && left > 0) await new Promise((resolve) => setTimeout(resolve, left));
};

export { afterSheets, sheetClosed };
