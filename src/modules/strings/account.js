const account = {
  welcome: {
    deviceOnly: 'Use on this device only',
    restore: 'Restore a backup',
    signIn: 'Sign in with email',
    text: 'The water shutoff, the Wi-Fi, the allergies. Encrypted, shared with your family, and there without a signal.',
    title: 'Everyone knows where everything is.',
  },

  name: {
    error: 'Enter a name of 1 to 60 characters.',
    label: 'Your name',
    text: 'Your family sees it beside the changes that you make.',
    title: 'What is your name?',
  },
  deviceOnly: 'No account is needed, and nothing leaves this device. You can sign in and share later.',

  signIn: {
    backToVault: 'Back to my vault',
    codeError: 'Enter the six digits of your code.',
    codeLabel: 'Six-digit code',
    codeSent: (email) => `The code for ${email} works for 10 minutes.`,
    codeTitle: 'Enter your code',
    done: 'Signed in',
    emailError: 'Enter an email address, such as name@example.com.',
    emailLabel: 'Email',
    leave: { action: 'Stop', cancel: 'Carry on', text: 'You would need a new code.', title: 'Stop signing in?' },
    printsCodes: 'This server sends no email. Codes appear in the terminal where it runs.',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    send: 'Send code',
    signedOut: 'This device was signed out. Your vault still works, and your changes will sync once you sign in.',
    text: 'You get a six-digit code. There is no password to remember.',
    title: 'Sign in',
    verify: 'Sign in',
  },

  server: {
    change: 'Use your own server',
    elsewhere: 'In a browser, each server has its own page. Open that one to sign in there.',
    hint: 'The address of your family’s server, such as vault.example.com.',
    insecure: 'This address needs HTTPS. Over plain http, anyone on the network could take over your session.',
    invalid: 'Enter the server’s address, such as vault.example.com.',
    label: 'Server address',
    open: 'Open that server',
  },

  known: {
    bring: 'Bring this device’s items along',
    bringCaption: 'They are added to that household as new items.',
    erase: {
      action: 'Switch',
      text: 'The items that are only on this device will be erased.',
      title: 'Leave these items behind?',
    },
    keep: 'Keep this vault apart',
    switch: 'Switch to that household',
    text: 'Enter its recovery phrase to use it on this device. Or keep this vault apart, as a household of its own.',
    title: 'This email already has a household',
  },

  start: {
    create: 'Create a household',
    createCaption: 'You will be its admin, and can invite the others.',
    join: 'Join a household',
    joinCaption: 'Enter the invite code that an admin gave you.',
    phrase: 'Enter a recovery phrase',
    signOut: 'Sign out',
    text: 'Start a vault for your family, or join an existing one.',
    title: (name) => (name ? `Hello, ${name}` : 'Hello'),
  },

  create: {
    action: 'Create household',
    deviceOnly: 'Your vault will be on this device only. Make a backup now and then, or turn on sync in Settings.',
    nameLabel: 'Household name',
    sync: 'Keep an encrypted copy on the server',
    syncOff: 'Without one, a lost phone means lost items, unless you have a backup.',
    syncOn: 'The server cannot read it. You need it to share, or to use a second device.',
    text: 'It starts with seven categories, from Home & Utilities to Mortgage.',
    title: 'Name your household',
  },

  phrase: {
    confirm: 'Confirm phrase',
    confirmed: 'Recovery phrase confirmed',
    confirmText: 'Type these three words from what you wrote down.',
    confirmTitle: 'Check your phrase',
    gate: 'Anyone with these 24 words and your mailbox can read your vault. Make sure that nobody is watching.',
    needsPin: 'Showing it needs an unlock, and this device has no lock yet.',
    notice: {
      action: 'Write it down',
      text: 'It is the only way back in if you lose this device.',
      title: 'Keep your recovery phrase',
    },
    print: 'Print a recovery sheet',
    show: 'Show phrase',
    text: 'Write these 24 words down in order, and keep them somewhere safe. They open your vault on a new device.',
    title: 'Your recovery phrase',
    unrecoverable:
      'If every admin loses both their phrase and all their devices, the data cannot be recovered. Nobody can reset it, not even whoever runs the server.',
    word: (position) => `Word ${position}`,
    written: 'I have written it down',
    wrongWord: (position) => `This is not word ${position} of your phrase.`,
  },

  enter: {
    action: 'Open my vault',
    erase: {
      action: 'Erase and start again',
      text: 'Without the phrase, what is on this device cannot be read. Starting again erases it here. A copy on the server, or on another device, is not touched.',
      title: 'Erase this device’s vault?',
    },
    hint: 'All 24 words, in order, with spaces between them.',
    label: 'Recovery phrase',
    lost: 'I lost my phrase',
    newIdentity: {
      action: 'Start again',
      text: 'A device where you are still signed in shows the phrase in Settings. Otherwise you start with an empty vault, and an admin can invite you back. Nothing is deleted.',
      title: 'Start again without it?',
    },
    title: 'Enter your recovery phrase',
    why: {
      'needs-phrase': 'Your vault is on this device, but its key is not. Nothing has been erased.',
      new: 'This email already has a household. The phrase that you wrote down opens it on this device.',
      'no-household':
        'If you replaced your identity on another device, enter the new phrase. A phrase that you had lost and have found again works too.',
    },
  },

  loading: {
    stuck: 'Not here yet',
    text: 'This happens once. After that, it opens without a signal.',
    title: 'Getting your household',
  },

  settings: {
    deviceOnly: 'On this device only',
    phrase: 'Recovery phrase',
    phraseCaption: 'Opens your vault on a new device',
    phraseUnconfirmed: 'Not written down yet',
    privacy: 'Encrypted end to end. No analytics, no tracking.',
    title: 'Settings',
  },
};

export { account };
