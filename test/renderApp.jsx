import { render, screen } from '@testing-library/react-native';
import React from 'react';

import { synced } from './household';
import { nodeRequire } from './outsideJest';
import { resetPhone } from './phone';
import { addItems } from './seed';
import App from '../App';
import { openVault, store, vault } from '../src/store';

// Other people's devices, and the server, run outside the phone.
const devices = nodeRequire('../src/vault/testing/index.js');

const toClose = [];

const closeLater = (thing) => {
  toClose.unshift(thing);

  return thing;
};

const startStandIn = async () => {
  const standIn = closeLater(await nodeRequire('../server/testing/standIn.js').createStandIn());

  return { ...standIn, url: await standIn.listen() };
};

const addMember = async (server, name, role) =>
  devices.admit(vault, closeLater(await devices.createPerson(server, { manual: false, name })), role);

const seedPhone = async ({ household = 'Maple Street', items = [], name = 'Alex', role, server }) => {
  if (server) await devices.signIn({ ...vault, server }, `${name.toLowerCase()}@example.com`);
  await vault.startIdentity({ name });
  await vault.confirmPhrase();

  const admin = role && closeLater(await devices.createAdmin(server, { household, manual: false, name: 'Sam' }));
  if (!admin) await vault.createHousehold({ name: household, sync: Boolean(server) });

  const ids = await addItems(admin ?? vault, items);
  if (admin) await synced(admin).then(() => devices.admit(admin, vault, role));
  if (server) await synced(vault);

  return { admin, ids };
};

// Renders the whole app on the real engine and the phone's services. By default the phone belongs to the admin of a
// household with no server. `online` adds the stand-in, `role` makes its owner a member of someone else's household,
// `fresh` is a new install, and `prepare` runs before the first render.
const renderApp = async ({ fresh = false, online = false, prepare, ...options } = {}) => {
  // The engine publishes whenever its work ends, as it does on a phone, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  await store.dispatch(openVault());
  const server = online || options.role ? await startStandIn() : undefined;
  const seeded = {
    ...(!fresh && (await seedPhone({ ...options, server }))),
    addMember: (name, role) => addMember(server, name, role),
    server,
  };
  await prepare?.(seeded);

  render(<App />);
  await screen.findAllByRole('heading');

  return seeded;
};

afterEach(async () => {
  resetPhone();
  if (!['closed', 'new'].includes(vault.getState().stage)) await vault.signOut();
  for (const thing of toClose.splice(0)) await thing.close();
});

afterAll(() => vault.close());

export { renderApp };
