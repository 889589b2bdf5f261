import { common } from './common.js';

const { count } = common;
const SAVE_AS_CSV = 'Save it as “CSV UTF-8” and pick that file.';

const NEEDS_PHRASE = 'your 24-word recovery phrase';

const PROBLEMS = {
  'damaged-backup': 'This backup is incomplete or has been altered. Try another copy of it.',
  'export-too-large': 'Your files come to more than 3.8 GB, which is too much for one ZIP. A backup has no such limit.',
  'newer-backup': 'This backup comes from a newer version of the app. Update the app to restore it.',
  'not-backup': 'This is not a backup from this app. A backup’s name ends in “.hkovault”.',
  'other-phrase': 'This backup was made with a different recovery phrase.',
};

const transfer = {
  problem: (error) => (error.reason === 'refused-file' ? error.message : PROBLEMS[error.reason]),
  section: 'Your data',
  chooseFile: 'Choose a file',
  chooseOther: 'Choose another file',
  missing: (names) => ({
    text: `They have not reached this device yet: ${names.join(', ')}. Connect, let them download, then do this again.`,
    title: `${count(names.length, 'file')} could not be included`,
  }),
  saveFile: 'Save the file',
  shareFile: 'Send to an app',
  working: 'Working. Keep the app open.',

  backup: {
    caption: (day) => (day ? `Last backup ${day}` : 'No backup from this device yet'),
    done: 'Backup made',
    doneText: 'Check that the file has arrived, and keep a copy somewhere other than this device.',
    facts: [
      { title: 'Everything you can see', text: 'Items, files, checklists, trips, payments, history and the Trash.' },
      { title: 'Encrypted', text: `Only ${NEEDS_PHRASE} opens it, so it is safe in any cloud drive.` },
      { title: 'Needs no server', text: 'The file and the phrase are enough on a new device, even offline.' },
    ],
    notice: 'Back up your vault',
    noticeAction: 'Back up now',
    noticeText: (day) =>
      day ? `Changes since ${day} are only on this device.` : 'Cloud sync is off, so this device holds the only copy.',
    phrase: 'A backup is useless without the phrase',
    phraseAction: 'Write down my phrase',
    title: 'Back up',
  },

  export: {
    caption: 'A ZIP that opens without this app',
    done: 'Export made',
    doneText: 'Delete it when you no longer need it.',
    facts: [
      { title: 'A binder to print', text: 'One page that lists everything you can see, secrets included.' },
      { title: 'Your files', text: 'Each attached photo and PDF, as an ordinary file.' },
      { title: 'Data to import again', text: 'All of it as JSON. History and the Trash are only in a backup.' },
    ],
    locked: (amount) => `${count(amount, 'locked record')} could not be included.`,
    title: 'Readable export',
    warning: 'This file is not encrypted',
    warningText: 'Anyone who gets it can read every password, code and document in it.',
  },

  handOver: {
    caption: 'Print a sheet for a babysitter or a guest',
    checklist: (entries) => `Checklist, ${count(entries, 'entry', 'entries')}`,
    defaultTitle: 'While we are away',
    edit: 'Change what is on it',
    empty: 'Nothing to put on a sheet yet',
    emptyText: 'Add the items and checklists first, then come back to pick them.',
    intro: 'Message (optional)',
    noMatch: 'Nothing matches',
    noMatchText: 'Try another word from the title.',
    photo: (name) => `Photo: ${name}`,
    pickPhoto: (name) => `Print the photo “${name}”`,
    pickText: 'Tick what they need. Secrets stay off the sheet unless you tick each one.',
    preview: (amount) => (amount ? `Preview ${amount} selected` : 'Tick something to preview'),
    previewTitle: 'Preview',
    print: 'Print',
    search: 'Find an item or checklist',
    secret: (label) => `Print the secret “${label}”`,
    secretsOn: (amount) =>
      amount ? `${count(amount, 'secret')} will be printed.` : 'No secret fields will be printed.',
    share: 'Share PDF',
    sheetTitle: 'Title of the sheet',
    title: 'Hand over',
    wifiCode: 'Print a QR code that joins this Wi-Fi',
  },

  import: {
    action: (amount) => (amount ? `Import ${count(amount, 'entry', 'entries')}` : 'Nothing new to import'),
    caption: 'From a spreadsheet or a password manager',
    category: 'Category',
    columns: 'Correct the columns',
    coming: (amount) => `Coming in (${amount})`,
    deleteFile: 'The file that you imported is not encrypted. Delete it once you have checked your items.',
    done: (amount) => `Imported ${count(amount, 'entry', 'entries')}`,
    facts: (megabytes) => [
      { title: 'A spreadsheet', text: `Saved as CSV, with one row for each item. Up to ${megabytes} MB.` },
      {
        title: 'A password manager',
        text: 'CSV from Apple Passwords, Chrome, Firefox, 1Password, Bitwarden, LastPass, KeePassXC or Proton Pass, or Bitwarden’s JSON.',
      },
      { title: 'An export from this app', text: 'The ZIP, with its files, checklists, trips and payments.' },
    ],
    hasHeader: 'The file names its columns',
    intro: 'You will see what comes in, and who can see it, before anything is saved.',
    last: (name) => `Last import: ${name}`,
    lastText: (amount) => `${count(amount, 'entry', 'entries')} from it ${amount === 1 ? 'is' : 'are'} in the vault.`,
    leftOut: (names) => `Left out, as only the other app can use them: ${names.join(', ')}.`,
    masked: '••••••••',
    newCategory: (name) => `${name} will be added, hidden from teens.`,
    noAccess: 'Your role cannot add items',
    noAccessText: 'Ask an adult in your household to import the file.',
    overLimit: 'This is more than your plan holds',
    overLimitText: ({ adding, room, total }) =>
      `The file adds ${adding} ${total}, and there is room for ${room}. Nothing has been saved.`,
    plans: 'See plans',
    previewTitle: 'Check, then import',
    readAs: (name, source) => `${name}, read as ${/^a /.test(source) ? source : `an export from ${source}`}`,
    readers: (category, names, teens) =>
      `${category} is seen by ${names.join(', ')}. ${teens ? 'Teens can see it too.' : 'Teens cannot see it.'}`,
    refused: 'This file cannot be imported',
    row: (row, title) => (title ? `Row ${row}: ${title}` : `Row ${row}`),
    secretColumns: 'Secret columns',
    showAll: (amount) => `Show all ${amount}`,
    siteName: 'The site’s name',
    skipped: (amount) => `Skipped (${amount})`,
    title: 'Import',
    sortLater: 'You can sort them afterwards, with “Move several” in that category.',
    titleColumn: 'Title column',
    undo: 'Undo this import',
    undoText: 'What it added is erased for everyone. Anything that has been edited since goes to the Trash instead.',
    whoSees: 'Who will see it',
    undoTitle: 'Undo this import?',
    undone: (trashed) => (trashed ? `Import undone. ${trashed} edited since went to the Trash.` : 'Import undone'),
  },

  pages: {
    binder: 'Household binder',
    binderIntro: 'This holds passwords and codes in plain text. Keep it locked away.',
    contacts: 'Who to call',
    email: 'Email',
    emergency: 'In an emergency',
    essentials: 'The essentials',
    file: 'File',
    medical: (name) => (name ? `Medical: ${name}` : 'Medical'),
    newDevice: 'On a new device',
    plans: 'Emergency plans',
    recovery: 'Recovery sheet',
    recoveryIntro:
      'These 24 words open your vault and your backups. Keep this sheet where you keep passports, and do not photograph it. Nobody can reset the words for you.',
    server: 'Server',
    shutoffs: 'Shutoffs',
    wifiCode: 'Scan to join',
    withBackup: 'With a backup file',
    withBackupText: 'Choose “Restore a backup”, pick the file, then enter the words.',
    withSync: 'With cloud sync',
    withSyncText: 'Sign in with your email, then enter the words.',
  },

  recovery: {
    text: 'One page with your 24 words and how to use them on a new device.',
    warning: 'Use a printer that you trust',
    warningText: 'Anyone who reads this sheet can open your backups. Shared printers may keep a copy.',
  },

  restore: {
    action: 'Restore',
    caption: 'Bring back what a backup file holds',
    done: 'Your backup is restored',
    facts: [
      {
        title: 'Nothing newer is overwritten',
        text: 'What is missing comes back, once. Later edits and deletions stay as they are.',
      },
      { title: 'Checked first', text: 'A damaged or altered file is refused before anything changes.' },
    ],
    failed: 'Nothing was restored',
    phrase: 'Recovery phrase',
    phraseHint: 'The 24 words of the person who made the backup, with spaces between them.',
    title: 'Restore a backup',
  },

  ownExport: 'a readable export',
  spreadsheet: 'a spreadsheet',

  labels: {
    about: 'About',
    column: (number) => `Column ${number}`,
    expiryMonth: 'Expiry month',
    expiryYear: 'Expiry year',
    folder: 'Folder',
    notes: 'Notes',
    oldPasswords: 'earlier passwords',
    other: 'Other',
    passkeys: 'passkeys',
    password: 'Password',
    securityCode: 'Security code',
    site: 'Site',
    title: 'Title',
    totp: 'One-time code key',
    username: 'Username',
  },

  skips: {
    aboveHeader: 'It stands above the column names.',
    archived: 'It is archived. Unarchive it and export again to bring it in.',
    bigFile: 'Its file is larger than 10 MB.',
    deleted: 'It is in the recycle bin.',
    headerAgain: 'It repeats the column names.',
    invalid: (label, message) => (label ? `${label}: ${message}` : message),
    noFile: 'Its file is missing. Pick the whole ZIP to bring files in.',
    noParent: 'The item or trip that it belongs to is missing.',
    notSeparated: 'It is not split into columns as the other rows are.',
    total: 'It is the table’s total.',
    noTitle: 'It has no title.',
    overlong: (cells, columns) =>
      `It has ${cells} cells for ${count(
        columns,
        'column',
      )}. Put quotation marks around a value that holds the separator.`,
    present: 'It is already in the vault.',
    quote: 'A quotation mark is out of place or never closed.',
    sameAs: (row) => `It is the same as row ${row}.`,
    unreadable: 'It is incomplete or damaged.',
  },

  refused: {
    backup: 'This is an encrypted backup. Open it with “Restore a backup” in Settings.',
    brokenJson: 'This JSON file is incomplete or damaged. Export it again.',
    brokenRows: `Too many rows have a quotation mark out of place. Open the file in a spreadsheet. ${SAVE_AS_CSV}`,
    damagedExport: 'This export is damaged: its list of categories or records cannot be read.',
    damagedZip: 'This ZIP file is incomplete or damaged. Nothing was imported.',
    empty: 'This file has no entries in it.',
    encrypted:
      'This Bitwarden export is encrypted. In Bitwarden, export again with the file format “.json”, not “.json (Encrypted)”.',
    keePass: 'This is a KeePass database. In KeePassXC, export it as a CSV file and pick that.',
    markup: 'This is an XML or HTML file. Export it as CSV instead.',
    newerExport: 'This export comes from a newer version of the app. Update the app to import it.',
    notTable: `This file has no columns. It needs a title and at least one other column, separated by commas, semicolons or tabs.`,
    notText: `This is not a text file that the app can read. If it is a spreadsheet: ${SAVE_AS_CSV}`,
    otherJson: 'This JSON file is neither a Bitwarden export nor an export from this app.',
    otherKind: 'This is a formatted document, not a table. Pick a CSV file.',
    otherZip:
      'This ZIP is not an export from this app. If there is a CSV or JSON file inside, unpack it and pick that.',
    pdf: 'This is a PDF. To keep it, attach it to an item.',
    picture: 'This is a picture. To keep it, attach it to an item.',
    tooBig: (megabytes) => `This file is too large. The most that can be imported is ${megabytes} MB of text.`,
    tooManyColumns: (most) => `This file has more than ${most} columns, the most that an item can hold.`,
    tooManyRows: (most) => `This file has more than ${most.toLocaleString('en')} rows. Split it and import each part.`,
    wrongFile: (name) => `“${name}” is not the kind of file that this export says it is. Nothing was imported.`,
    workbook: `This is an Excel, Numbers or other office file. ${SAVE_AS_CSV}`,
  },
};

export { transfer };
