import { common } from './common.js';

const { count } = common;

const STILL_KNOWN = 'What they have already seen stays known to them.';

const family = {
  role: 'Role',
  roleMeans: {
    admin: 'Sees and edits everything, and decides who is in the household.',
    adult: 'Reads and edits the categories that are open to adults.',
    teen: 'Reads the categories that are open to teens, and ticks checklists.',
  },
  words: { first: 'First line', second: 'Second line' },
  rotation: {
    text: (left) => `${left} left to encrypt again. If you close the app, it carries on next time.`,
    title: 'Changing the keys',
  },
  lastAdmin: {
    text: 'A household always needs one, to let people in and to decide who sees what. Make someone else an admin first.',
    title: 'You are the only admin',
  },
  adminsOnly: { text: 'Ask an admin of your household.', title: 'This is for admins' },
  newAdmin: {
    action: 'Write it down',
    text: 'Your family may come to depend on your recovery phrase. Confirm it before you manage the household.',
    title: 'As an admin, keep your phrase safe',
  },

  join: {
    action: 'Join',
    approved: 'You are approved, but your items cannot come yet',
    bring: 'Bring my items along',
    bringCaption: 'They are added to that household, where other members can see them.',
    cancel: 'Cancel my request',
    codeHint: 'Eight letters and numbers. You can also paste the whole invite.',
    codeLabel: 'Invite code',
    compare: 'Check the words',
    compareText:
      'The person who invited you sees two lines of words too, under Members. Read yours out to them, side by side or on a call.',
    declined: 'Your request was declined',
    declinedText: 'If that was a mistake, ask for a new invite code.',
    differ: 'They are different',
    different: {
      action: 'Stop joining',
      cancel: 'Check again',
      text: 'Different words mean that this is not the household that you expect. Nothing has been shared. Stop, and ask for a new code.',
      title: 'Do not go on',
    },
    elsewhere: (server) =>
      `This invite is for the server ${server}, and this app uses another one. Sign out first, then open the invite there.`,
    invalid: 'An invite code has eight letters and numbers, and never a 0, 1, I, L, O or U.',
    leaveBehind: {
      action: 'Join without them',
      text: 'Once you are let in, the items in your own vault are erased from this device and from the server.',
      title: 'Leave your items behind?',
    },
    stuck: {
      'disk-full': 'Their files must be downloaded first, and this device is out of space. Free some space.',
      offline: 'Their files must be downloaded first, and the download failed. Try another network.',
    },
    match: 'The words match',
    member: (household) =>
      `You already share “${household}” with others. Leave it in Settings before you join another.`,
    offline: 'Connect to join a household.',
    openApp: 'Open in the phone app',
    ready: 'Next, you and the person who invited you check a few words together.',
    server: (server) => `Server: ${server}`,
    signIn: 'Sign in to join',
    signInText: 'First sign in with your email. Your invite code is kept for you.',
    text: 'Ask an admin of the household for an invite code.',
    title: 'Join a household',
    unknown: 'That code was not found. Check each character, or ask for a new one.',
    waiting: 'Waiting for approval',
    waitingText: 'Once an admin lets you in, your household opens here by itself. They may ask for these words again.',
  },

  invite: {
    action: 'Invite someone',
    code: 'Invite code',
    copyCode: 'Copy code',
    copyLink: 'Copy link',
    link: 'Invite link',
    message: ({ code, link }) => `Join our household vault: ${link}\nOr enter this invite code in the app: ${code}`,
    qr: 'Invite link as a QR code',
    share: 'Share invite',
    text: (moment) => `It works once, until ${moment}. They see nothing until you approve them here.`,
    turnsOn: 'Inviting someone turns sync on.',
  },

  members: {
    active: 'In the household',
    asking: (email) => `Pending · ${email}`,
    former: 'Former members',
    formerCaption: 'See which secrets they could read',
    oldDevices: (name) => `${name}’s old devices`,
    pending: 'Waiting to join',
    seats: (amount, limit) => `${amount} of ${limit} members`,
    secondAdmin: {
      text: 'If you lose both your phone and your phrase, only another admin can let you back in.',
      title: 'Choose a second admin',
    },
    status: (role, email) => [role, 'Active', email].filter(Boolean).join(' · '),
    title: 'Members',
    you: (name) => `${name} (you)`,
  },

  approve: {
    action: 'The words match: approve',
    decline: 'Decline',
    declining: (name) => ({
      action: 'Decline',
      text: 'They get nothing, and would need a new code to ask again.',
      title: `Decline ${name}?`,
    }),
    done: (name) => `${name} is now a member`,
    gone: 'Nobody is waiting here',
    goneText: 'This request was answered or withdrawn.',
    text: (name) =>
      `Ask ${name} to read out the two lines on their phone, side by side or on a call. If any word differs, decline.`,
    title: (name) => `${name} asks to join`,
    unconfirmed: (name) => `Waiting for ${name} to tap “The words match”.`,
  },

  member: {
    changed: (name, role) => `${name} is now ${role}`,
    changing: (name, role, means, lower) => ({
      action: 'Change role',
      text: lower ? `${means} ${STILL_KNOWN}` : means,
      title: `Make ${name} ${role}?`,
    }),
    gone: 'No longer a member',
    lostPhone: (name) => ({
      text: `With their recovery phrase, ${name} just signs in on a new one. Without it, or if the phone may be in other hands, remove ${name} here and invite them again. What they added stays.`,
      title: `If ${name} loses a phone`,
    }),
    remove: 'Remove from household',
    removing: (name) => ({
      action: common.remove,
      text: `Their devices drop the household when they next connect, and its keys are changed. ${STILL_KNOWN}`,
      title: `Remove ${name}?`,
    }),
    roles: { admin: 'an admin', adult: 'an adult', teen: 'a teen' },
    sees: (categories) => (categories.length > 0 ? `Can see: ${categories.join(', ')}.` : 'Can see no category.'),
  },

  exposed: {
    empty: 'No secrets to change',
    emptyText: 'Nothing that they could open holds a password, a code or another secret.',
    guessed: 'This device did not make the removal, so every item with a secret is listed.',
    oldDevices: (name) =>
      `${name}’s old devices get nothing new, but whoever unlocks one may read these. Change them in the real world, then here.`,
    text: (name) =>
      `${name} gets nothing new, but may remember or have copied these. Change them in the real world, then here.`,
    title: 'Secrets to change',
  },

  access: {
    cell: (category, role, level) => `${category}, ${role}: ${level}`,
    levelMeans: {
      edit: 'Reads, adds and changes.',
      none: 'Does not see it at all, not even in search.',
      view: 'Reads it, and ticks its checklists.',
    },
    levels: { edit: 'Edit', none: 'None', view: 'View' },
    losing: (names) => ({
      action: common.save,
      text: `${names.join(', ')} will no longer see some categories, whose keys are changed. ${STILL_KNOWN}`,
      title: 'Take access away?',
    }),
    saved: 'Role access saved',
    teenEdit: 'Teens can edit',
    teenEditCaption: 'In the categories that you set to Edit for them',
    text: 'Admins always see and edit everything.',
    title: 'Role Access',
    turnsOn: 'Also switches on editing for teens.',
  },

  devices: {
    current: 'This device',
    replace: 'Replace my identity',
    replaced: 'Identity replaced. Write down your new phrase.',
    replacing: {
      action: 'Replace',
      text: 'You get a new recovery phrase, and the old one stops working. Your other devices drop the household until you choose “Enter a recovery phrase” there, so sync them first.',
      title: 'Replace your identity?',
    },
    seen: (moment) => `Last seen ${moment}`,
    signOutLabel: (name) => `Sign out ${name}`,
    signingOut: (name) => ({
      action: 'Sign out',
      text: 'It stops syncing. This erases nothing on that device: whoever can unlock it can still read what it holds.',
      title: `Sign out ${name}?`,
    }),
    stolen: 'If one was stolen',
    stolenAdmin:
      'A stolen device still holds your keys. Replacing your identity changes every key, so it can read nothing new.',
    stolenMember:
      'A stolen device still holds your keys. Ask an admin to remove you, which changes them. Then sign out here, sign in again without your old phrase, and join with a new invite.',
    title: 'Signed-in devices',
  },

  leave: {
    confirm: (household) => ({
      action: 'Leave',
      text: 'It is erased from your devices, and the others keep all of it. You would need a new invite to come back.',
      title: `Leave “${household}”?`,
    }),
    title: 'Leave household',
  },

  deletion: {
    alone: (household) => ({
      text: 'You are its only member, so all its items and files are erased from the server and from this device.',
      title: `“${household}” is deleted`,
    }),
    account: { text: 'Your email address and sessions are erased from the server.', title: 'Your account goes' },
    billing: { text: 'Cancel it in your app store, or it keeps renewing.', title: 'A subscription is not cancelled' },
    confirm: { action: common.delete, text: 'This cannot be undone.', title: 'Delete your account?' },
    shared: (household) => ({
      text: 'You lose access, and this device is erased. The others keep everything, including what you added.',
      title: `You leave “${household}”`,
    }),
    title: 'Delete account',
    unsent: (files) => ({
      action: 'Delete anyway',
      text: 'What is only on this device is erased with it, and the others will not be able to open it.',
      title: `${count(files, 'file')} could not be sent`,
    }),
  },

  notices: {
    joining: { comparing: 'Finish joining', declined: 'Your request was declined', waiting: 'Waiting for approval' },
    open: 'Open',
    pending: (amount) => `${count(amount, 'person is', 'people are')} waiting to join`,
    removed: ({ by, household }) => ({
      text: `${
        by || 'An admin'
      } removed you, so its items were erased from this device. To come back, ask for a new invite.`,
      title: household ? `You are no longer in “${household}”` : 'You are no longer in the household',
    }),
    replaced: {
      text: 'That was done on another device, so the household’s items were erased from this one. To get them back, enter your new recovery phrase.',
      title: 'Your identity was replaced',
    },
    review: 'Review',
    unsent: (amount) => `${count(amount, 'change')} of yours had not been sent`,
  },

  settings: {
    account: 'Account',
    household: 'Household',
    inviteCaption: 'Invite your family',
    rename: 'Rename household',
  },
};

export { family };
