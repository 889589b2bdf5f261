// `phone.printed` lists the HTML of each job. With `phone.cancelsPrint`, the user closes the print window.
jest.mock('expo-print', () => {
  const { Directory, File, Paths } = require('expo-file-system');
  const { Platform } = require('react-native');

  const { phone, present } = require('../phone');

  phone.printed ??= [];

  return {
    printAsync: async ({ html }) => {
      present();
      if (!phone.cancelsPrint) phone.printed.push(html);
      else if (Platform.OS === 'ios') {
        throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
      }
    },
    // The "PDF" holds the HTML that it was made from.
    printToFileAsync: async ({ html }) => {
      new Directory(Paths.cache, 'Print').create({ idempotent: true, intermediates: true });
      const file = new File(Paths.cache, 'Print', `${require('node:crypto').randomUUID()}.pdf`);
      file.write(html);

      return { numberOfPages: 1, uri: file.uri };
    },
  };
});
