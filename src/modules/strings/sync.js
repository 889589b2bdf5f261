import { common } from './common.js';

const { count } = common;

const changes = (amount) => count(amount, 'change');

const REFUSALS = {
  access: {
    text: 'Ask an admin for access, and it goes by itself. Or save it to a category that you can edit.',
    title: 'You can no longer edit its category',
  },
  elsewhere: {
    text: 'Ask an admin for access, or save your version to a category that you can edit.',
    title: 'It was moved to a category that you cannot see',
  },
  limit: {
    text: 'It goes by itself once you have Premium, or have deleted something else.',
    title: 'Your plan’s limit is reached',
  },
  storage: {
    text: 'Empty the Trash or delete files that you no longer need, then try again.',
    title: 'The server has no room left',
  },
  'too-large': {
    text: 'Copy what you need into smaller items, then discard this change.',
    title: 'It is too large to send',
  },
};
const REFUSED = { text: 'Try again, or save it as a new copy.', title: 'The server did not accept it' };

const sync = {
  title: 'Sync',
  lastSync: (moment) => (moment ? `Last synced ${moment}` : 'Not synced yet'),
  now: 'Sync now',
  turnOn: 'Turn on sync',

  status: {
    attention: 'Needs attention',
    changes: (amount) => `${changes(amount)} waiting`,
    files: (amount) => `${count(amount, 'file')} waiting`,
    label: (text) => `Sync: ${text}`,
    off: 'Sync is off',
    offline: 'Offline',
    onlyCopy: 'This device holds the only current copy',
    review: (amount) => `${amount} to review`,
    synced: 'Up to date',
    working: 'Syncing',
  },
  explained: {
    attention: 'Everything on this device is safe, and you can keep working.',
    off: 'This device holds the only current copy. If it is lost, so is everything since your last backup.',
    offline: 'Everything works as usual. Your changes go out by themselves once the server can be reached.',
    synced: 'This device and the server hold the same.',
    waiting: 'Your changes are saved on this device, and are on their way.',
  },

  sections: { conflicts: 'Conflict copies', refused: 'Not synced', waiting: 'Waiting to be sent' },
  kinds: {
    attachment: 'File',
    checklist: 'Checklist',
    entry: 'Itinerary entry',
    item: 'Item',
    name: 'Name',
    payment: 'Payment',
    tick: 'Tick',
    trip: 'Trip',
  },
  deleted: (kind) => `${kind}, deleted`,

  notices: {
    'delete-dropped': (title) => ({
      text: 'Someone changed it after you last saw it, so it was kept. Delete it again if you still want to.',
      title: `“${title}” was not deleted`,
    }),
    erased: () => ({
      text: 'That was done from another of your devices, so sync is now off. Everything here was kept. If you joined another household there, turn sync on to switch to it.',
      title: 'The server’s copy was erased',
    }),
  },

  problems: {
    'bad-entry': {
      text: 'It described members that no admin signed for, so this device took nothing from it. Make a backup, and tell whoever runs the server.',
      title: 'The server’s answer was not trusted',
    },
    'disk-full': {
      text: 'New changes from your family cannot be stored. Free some space on this device, then sync.',
      title: 'This device is out of space',
    },
    erased: {
      text: 'It gave no proof that a member asked for that, so this device kept everything. Ask whoever runs the server, or start again from this copy.',
      title: 'The server says that this household was erased',
    },
    fork: {
      text: 'This can happen after a server is restored from a backup. Nothing is sent until an admin settles it. Every removal and the lower access are kept, and all keys are changed.',
      title: 'The server has a different list of members',
    },
    limit: { text: 'Everything already saved stays open.', title: 'Your plan’s limit is reached' },
    'other-household': {
      text: 'One account syncs one household, and this device still has an earlier one. Switch, and choose whether its items come along.',
      title: 'Your account has another household',
    },
    outdated: {
      text: 'Update it from your app store. In a browser, close every tab of it and open it again. Your changes wait until then.',
      title: 'This app is too old for the server',
    },
    'signed-out': { text: 'Your changes are kept, and go out once you sign in.', title: 'This device is signed out' },
  },
  otherProblem: 'Sync did not finish',
  ways: {
    afresh: 'Start a new household from this copy',
    backup: 'Make a backup',
    follow: 'Switch to that household',
    paywall: 'See Premium',
    settle: 'Settle it',
    signIn: 'Sign in',
  },
  afresh: {
    action: 'Start a new one',
    text: 'It gets everything that this device can read, with you as its only member. The others keep the old household, and you can invite them to the new one.',
    title: 'Start a new household?',
  },
  follow: {
    bring: { caption: 'Its members can then see them.', text: 'Switch, and bring my items along' },
    confirmLeave: {
      action: 'Switch without them',
      text: 'The items now on this device are erased from it. If you are their household’s only member, the server’s copy goes too.',
      title: 'Leave your items behind?',
    },
    leave: { text: 'Switch without them' },
    text: (members) => `Its members: ${members.join(', ')}.`,
    title: 'Switch household?',
  },
  cannotSettle:
    'Only someone who is an admin in both lists can settle it. Ask another admin to open Sync, or start a new household.',
  settled: 'Settled. Check the list of members.',

  refused: {
    discard: {
      action: common.discard,
      text: 'This change exists only on this device. It cannot be brought back.',
      title: 'Discard this change?',
    },
    gone: 'Nothing is held back here',
    goneText: 'This change was sent, saved elsewhere or discarded.',
    noHousehold: {
      text: 'It is kept here. Once you create or join a household, you can save it there.',
      title: 'You are no longer in its household',
    },
    notice: { action: 'Review', title: 'Your change is kept on this device' },
    refile: 'Save to another category',
    refiled: (category) => `Saved to ${category}`,
    why: (reason) => REFUSALS[reason] ?? REFUSED,
  },

  settings: {
    erase: 'Turn off and erase the server’s copy',
    eraseCaption: 'Everything is fetched first. Your other devices keep what they have, and stop syncing.',
    erased: 'Sync is off, and the server’s copy is erased',
    keep: 'Turn off',
    keepCaption: 'The server keeps its encrypted copy as it is now.',
    label: 'Cloud sync',
    off: 'This device holds the only current copy',
    offText: 'This device will then hold the only current copy.',
    offTitle: 'Turn off sync?',
    on: 'The server keeps a copy that it cannot read',
    shared: 'Stays on while your household has other members',
    status: 'Sync status',
  },

  conflict: {
    both: 'Keep both',
    by: (name, moment) => `${name}, ${moment}`,
    choose: (amount) => `${amount} left to choose`,
    copy: 'Conflict copy',
    deleteCopy: 'Delete this copy',
    empty: 'Empty',
    files: 'Files attached to either version are kept. What you leave out stays in History or the Trash.',
    keep: { copy: 'Keep the conflict copy', original: 'Keep the current one' },
    keepCopy: 'Keep this copy',
    kept: 'Both were kept',
    merge: 'Save merged version',
    notice: {
      copy: 'This edit was made while someone else changed the same thing, so both were kept.',
      original: 'Another edit was made at the same time. It was kept as a conflict copy.',
      title: 'There are two versions of this',
    },
    original: 'Current',
    orphan: 'What this edit was made to has been deleted, or is out of your sight. The edit was kept.',
    review: 'Review',
    same: (labels) => `The same in both: ${labels.join(', ')}.`,
    saved: 'Saved as one version',
    settled: 'Nothing to review',
    settledText: 'This conflict has been settled.',
    title: 'Two versions',
    use: (label, side) => `${label}: ${side}`,
    viewOnly: 'Someone who can edit this category can merge them.',
  },
  parts: { entries: 'Entries', file: 'File name' },

  signOut: {
    anyway: 'Sign out and lose this',
    confirm: {
      action: 'Erase and sign out',
      text: 'Unless you have a backup of it, it cannot be brought back, not even with your recovery phrase.',
      title: 'Erase what is only on this device?',
    },
    losses: {
      changes: (amount) => `${changes(amount)} that did not reach the server`,
      drafts: (amount) => `${count(amount, 'draft')} that you have not saved`,
      everything: () => 'Your whole vault, since sync is off',
      files: (amount) => `${count(amount, 'file')} that did not reach the server`,
      unchecked: () => 'Anything that the server lacks. It could not be checked just now',
    },
    lossTitle: 'This would be lost',
    phrase: {
      action: 'Write it down',
      text: 'Without it you could not get back in after signing out.',
      title: 'First, keep your recovery phrase',
    },
    safe: 'Nothing will be lost',
    safeText: 'To come back, you need your email and your recovery phrase.',
    sending: 'Sending what is waiting',
    text: 'This erases your keys and your household’s data from this device.',
    title: 'Sign out',
  },
};

export { sync };
