import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { outgoingFile } from './outgoing';
import { afterSheets } from './sheets';

// iOS takes its margins from here, in points. Android takes them from the page's own style.
const margins = { bottom: 45, left: 45, right: 45, top: 45 };

// iOS rejects when its print window is closed without printing.
const printPage = async (html) => {
  await afterSheets();
  await printAsync({ html, margins }).catch((error) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
};

const sharePage = async (html, name) => {
  const { uri } = await printToFileAsync({ html, margins });
  const file = outgoingFile(name);
  await new File(uri).move(file);
  await afterSheets();
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};

export { printPage, sharePage };
