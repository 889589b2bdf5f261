import { chromium } from '@playwright/test';

import { startSample } from './household.js';
import { signIn } from '../../e2e/support/signIn.js';
import { findBrowser, QUIET_FLAGS } from '../lib/browser.js';

const { close, person, server } = await startSample();

console.log(`
A sample household is at ${server.url}. It is kept in memory, and is gone when you press Ctrl+C.
To open it in any browser, choose "Sign in with email" and enter:

  Email   ${person.email}
  Code    ${server.codeFor()}
  Phrase  ${person.phrase.join(' ')}
`);

// The window has a profile of its own, in memory, and is signed in the way a person would be.
const openWindow = async () => {
  const args = [...QUIET_FLAGS, '--window-size=500,900'];
  const browser = await chromium.launch({ args, executablePath: findBrowser(), headless: false });
  const page = await browser.newPage({ colorScheme: null, viewport: null });

  await page.goto(server.url);
  await signIn(page, server, person);
  console.log('It is open in a window of its own. Close that window to end the demo.');

  page.on('close', () => browser.close().then(close));
};

await openWindow().catch(() =>
  console.log('No Chrome or Chromium window could be opened here, so use the address above.'),
);
