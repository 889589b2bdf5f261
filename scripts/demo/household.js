import { ITEMS } from './items.js';
import { addPlans } from './plans.js';
import { addValvePicture } from './valve.js';
import { createStandIn } from '../../server/testing/standIn.js';
import { addMember, createAdmin } from '../../src/vault/testing/index.js';
import { addItems } from '../../test/seed.js';
import { inRoot } from '../lib/shell.js';

// The server's stand-in keeps everything in memory, listens on loopback only, and accepts any six-digit code.
const startSample = async () => {
  const standIn = await createStandIn({ webDir: inRoot('dist') });
  const server = { codeFor: () => '123456', url: await standIn.listen() };
  const vault = await createAdmin(server, { household: 'Maple Street', name: 'Alex' });

  await addMember(vault, 'adult', { name: 'Sam' });
  await addMember(vault, 'teen', { name: 'Jo' });
  const [waterShutoff] = await addItems(vault, ITEMS);
  await addValvePicture(vault, waterShutoff);
  await addPlans(vault);
  await vault.syncNow();

  const person = { email: vault.getState().account.email, phrase: await vault.getPhrase(), vault };

  return { close: standIn.close, person, server };
};

export { startSample };
