import { common } from './common.js';
import { itemForm } from './itemForm.js';

const number = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

const list = (words) => (words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words[0]);

const days = (count) => common.count(count, 'day');

const vault = {
  about: 'About',
  conflictCopy: (title) => `${title} (conflict copy)`,
  items: (count) => `${number(count)} ${count === 1 ? 'item' : 'items'}`,
  notes: 'Notes',
  showAll: (count) => `Show all ${number(count)}`,
  someone: 'Someone',
  unsent: 'Not synced yet',

  audience: {
    alone: 'Only you can see this.',
    later: (roles) => `${list(roles.map((role) => `${common.roles[role]}s`))} who join your household will see it too.`,
    shared: (names) => `${list(['You', ...names])} can see this.`,
  },

  categories: {
    add: 'Add a category',
    addText: 'Adults can see and edit a new category. Teens cannot see it until you allow it under Role Access.',
    caption: 'Add, rename and reorder',
    down: (name) => `Move ${name} down`,
    invalid: (max) => `Use 1 to ${max} characters.`,
    name: 'Category name',
    rename: (name) => `Rename ${name}`,
    renameHint: 'Tap to rename',
    taken: 'Another category has this name.',
    text: 'Home shows them in this order, for everyone.',
    title: 'Categories',
    tooMany: (max) => `A household can have up to ${max} categories.`,
    up: (name) => `Move ${name} up`,
  },

  category: {
    add: 'Add item',
    addSuggested: (title) => `Add ${title}`,
    empty: 'Nothing here yet',
    emptyEdit: 'Add what you would want someone else to find.',
    emptyView: 'What your family adds here will show up on this screen.',
    gone: 'This category is no longer shared with you',
    goneText: 'Ask an admin of your household if you need it.',
    usual: 'Families usually keep',
  },

  dates: {
    due: (count) => {
      if (count < 0) return count === -1 ? 'Yesterday' : `${days(-count)} ago`;

      return ['Today', 'Tomorrow'][count] ?? `In ${days(count)}`;
    },
    empty: 'Nothing is about to expire',
    title: 'Dates that matter',
  },

  emergency: {
    add: 'Still to add',
    all: 'All',
    caption: 'Shutoffs, contacts and medical cards',
    contacts: 'Contacts',
    empty: 'Nothing for an emergency yet',
    emptyText: 'Shutoffs, emergency contacts, your plan and medical details gather here as they are added.',
    lastSync: (day) => `Last synced on ${day}. Newer changes may be missing.`,
    plans: 'Plan',
    print: 'Print or share',
    show: 'Show',
    shutoffs: 'Shutoffs',
    title: 'Emergency',
    unnamed: 'No name given',
  },

  field: {
    copied: (label) => `${label} copied. The clipboard clears in 60 seconds.`,
    copy: (label) => `Copy ${label}`,
    copyFailed: 'This could not be copied. Allow clipboard access and try again.',
    hidden: (label) => `Show ${label}`,
    hide: (label) => `Hide ${label}`,
    hideShort: 'Hide',
    largeType: 'Large type',
    largeTypeOf: (label) => `${label} in large type`,
    open: {
      address: (value) => `Open ${value} in maps`,
      email: (value) => `Write to ${value}`,
      phone: (value) => `Call ${value}`,
      url: (value) => `Open ${value}`,
    },
    openFailed: 'No app on this device can open this. Copy it instead.',
    spaces: {
      both: 'This starts and ends with a space.',
      leading: 'This starts with a space.',
      trailing: 'This ends with a space.',
    },
  },

  ...itemForm,

  history: {
    changed: (labels) => (labels.length ? `Changed ${list(labels)}` : 'Rearranged'),
    clear: 'Clear history',
    clearText: 'Earlier versions, and the old passwords in them, are erased for everyone. The item stays as it is.',
    clearTitle: 'Clear this item’s history?',
    cleared: 'History cleared',
    current: 'Current',
    empty: 'No earlier versions',
    emptyText: (max) => `The last ${max} changes to this item will be kept here.`,
    oldest: 'Oldest version',
    restore: 'Restore this version',
    restored: 'Version restored',
    title: 'History',
  },

  home: {
    categories: 'Categories',
    copy: (label, title) => `Copy ${label} of ${title}`,
    draft: (title) => (title.trim() ? `You have not saved “${title}”` : 'You have an unsaved item'),
    draftOpen: 'Continue editing',
    first: 'Add your first item',
    firstText: 'Start with what you would need in a hurry: the water shutoff, or the Wi-Fi password.',
    handOver: 'Hand over',
    handOverCaption: 'A sheet for the sitter or a guest',
    noCategories: 'No category is shared with you yet. Ask an admin of your household.',
    pinned: 'Pinned',
    settings: 'Settings',
    showFewer: 'Show fewer',
    tab: 'Home',
  },

  invalid: {
    noLabel: 'Give this field a name.',
    noTitle: 'Give it a title, so that you can find it again.',
    tooLarge: (kilobytes) =>
      `An item holds up to ${kilobytes} KB of text. Split it in two, or attach the text as a PDF.`,
    tooLong: (max, length) => `Use up to ${number(max)} characters. This has ${number(length)}.`,
    tooManyFields: (max) => `An item holds up to ${max} fields. Split it in two.`,
  },

  item: {
    blank: 'Nothing is filled in yet.',
    changed: (name, when) => `Changed by ${name}, ${when}`,
    copyTitle: (title) => `${title} (copy)`,
    deleteText: 'It goes to the trash with its attachments, for everyone. You can bring it back for 30 days.',
    deleteTitle: (title) => `Delete “${title}”?`,
    deleted: 'Moved to the trash',
    duplicate: 'Duplicate',
    duplicateText: 'Attachments are not copied',
    duplicated: 'This is the copy',
    gone: 'This item is no longer here',
    goneText: 'It was deleted, or moved to a category that is not shared with you.',
    joinCode: 'Show join code',
    joinLabel: 'QR code that joins this network',
    joinText: 'Point a phone’s camera at this to join.',
    lockedText: 'This device does not have its key yet. It opens by itself once an admin’s device has synced.',
    pin: 'Pin',
    unpin: 'Unpin',
  },

  largeType: {
    named: {
      ' ': 'space',
      '\t': 'tab',
      '\n': 'new line',
      0: 'zero',
      1: 'one',
      I: 'capital i',
      l: 'small L',
      O: 'capital o',
      o: 'small o',
    },
  },

  move: {
    action: 'Move',
    change: (gain, lose, what) =>
      [
        gain.length > 0 && `${list(gain)} will now see ${what}.`,
        lose.length > 0 && `${list(lose)} will no longer see ${what}.`,
      ]
        .filter(Boolean)
        .join(' ') || `The same people will see ${what}.`,
    confirm: (name) => `Move to ${name}?`,
    done: (name) => `Moved to ${name}`,
    several: 'Move several',
    severalText: 'Tick the items that belong together in another category.',
    ticked: (count) => (count ? `Move ${common.count(count, 'item')}` : 'Tick something to move'),
    title: 'Move to another category',
  },

  search: {
    arriving: 'Syncing has not finished, so more may turn up.',
    file: 'File',
    found: (shown, total) =>
      shown < total ? `The best ${shown} of ${number(total)} matches` : common.count(total, 'match', 'matches'),
    guessing: 'No exact match. Looking for a typo…',
    label: 'Search',
    none: 'Nothing found',
    noneText: 'Try another word, or fewer. Secrets are never searched.',
    related: (summary, term) => `${summary} · related to “${term}”`,
    similar: 'No exact match. These are close.',
  },

  settings: { title: 'Your vault' },

  templates: { others: 'Everything else', suited: (name) => `For ${name}`, title: 'What are you adding?' },

  trash: {
    caption: 'Deleted things stay for 30 days',
    deleted: (kind, day) => `${kind} · deleted ${day}`,
    empty: 'The trash is empty',
    emptyAll: 'Empty the trash',
    kinds: {
      attachment: 'File',
      checklist: 'Checklist',
      entry: 'Itinerary entry',
      item: 'Item',
      payment: 'Payment',
      trip: 'Trip',
    },
    old: (count) => `${common.count(count, 'thing has', 'things have')} been here for over 30 days.`,
    purge: 'Delete for good',
    purgeOf: (title) => `Delete ${title} for good`,
    purgeText: 'This cannot be undone.',
    purgeTitle: (titles) =>
      titles.length === 1 ? `Delete “${titles[0]}” for good?` : `Delete ${number(titles.length)} things for good?`,
    restore: (title) => `Restore ${title}`,
    restored: 'Restored',
    textLocal: 'What you delete waits here. After 30 days, you are asked before it goes for good.',
    textSynced: 'What you delete waits here for 30 days, and then goes for good.',
    title: 'Trash',
  },
};

export { vault };
