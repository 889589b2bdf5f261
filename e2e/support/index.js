import { test as base } from '@playwright/test';

import { randomUUID } from 'node:crypto';

import { guard } from './guard.js';
import { createServer } from './server.js';
import { signIn } from './signIn.js';
import { admit, createAdmin, createPerson } from '../../src/vault/testing/index.js';
import { synced } from '../../test/household.js';
import { addItems } from '../../test/seed.js';

const newEmail = (name = 'someone') =>
  `${name.replace(/\W/g, '')}.${randomUUID().slice(0, 8)}@example.org`.toLowerCase();

const test = base.extend({
  serverEnv: [{}, { option: true, scope: 'worker' }],

  workerServer: [
    async ({ serverEnv }, use) => {
      const server = await createServer(serverEnv);
      await use(server);
      await server.remove();
    },
    { scope: 'worker' },
  ],

  server: async ({ workerServer }, use) => {
    await workerServer.start();
    await use(workerServer);
  },

  baseURL: ({ server }, use) => use(server.url),

  watch: async ({ server }, use) => {
    const faults = [];
    await use((context) => guard(context, server.url, faults));
    base.expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  // Opens the app in a browser profile of its own, and signs `person` in if there is one.
  openPhone: async ({ browser, server, watch }, use) => {
    const contexts = [];

    await use(async (person, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context);

      const page = await context.newPage();
      await page.goto('/');
      if (person) {
        await synced(person.vault);
        await signIn(page, server, person);
      }

      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  // Makes a household with the engine in Node, and gives its admin, whose device stays open and syncing.
  seed: async ({ server }, use) => {
    const vaults = [];

    const newPerson = async (create, name, options) => {
      const email = newEmail(name);
      const vault = await create(server, { ...options, email, manual: false, name });
      vaults.push(vault);

      return { email, name, phrase: await vault.getPhrase(), vault };
    };

    await use(async ({ household = 'Maple Street', items = [], name = 'Alex' } = {}) => {
      const admin = await newPerson(createAdmin, name, { household });

      const addMember = async (memberName, role) => {
        const member = await newPerson(createPerson, memberName);
        await synced(admin.vault);
        await admit(admin.vault, member.vault, role);

        return member;
      };

      return { ...admin, addMember, ids: await addItems(admin.vault, items) };
    });
    await Promise.all(vaults.map((vault) => vault.close()));
  },
});

export { expect } from '@playwright/test';
export { synced } from '../../test/household.js';
export * from '../../test/seed.js';
export * from './page.js';
export { newEmail, signIn, test };
