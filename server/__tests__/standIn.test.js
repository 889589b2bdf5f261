import { mkdirSync, writeFileSync } from 'node:fs';

import { createFamily } from '../testing/family.js';
import { inLab } from '../testing/serverProcess.js';
import { createStandIn } from '../testing/standIn.js';

const withStandIn = async (settings, job) => {
  const standIn = await createStandIn(settings);

  await job(standIn).finally(standIn.close);
};

test('the stand-in fails, delays and refuses on demand, with no socket', () =>
  withStandIn({}, async (standIn) => {
    const { admin, attach, create } = await createFamily(standIn);
    const item = create();
    const file = attach(item);

    standIn.fault({ fail: true });
    await expect(admin.write(item)).rejects.toThrow('fetch failed');
    for (const status of [401, 403, 410]) {
      standIn.fault({ status });
      expect((await admin.pull()).status).toBe(status);
    }
    standIn.fault({ delay: 60000 });
    await expect(admin.call('GET /health', undefined, { signal: AbortSignal.timeout(5) })).rejects.toMatchObject({
      name: 'TimeoutError',
    });

    standIn.fault();
    expect((await admin.pull()).records).toEqual([]);
    await admin.write(item, file.write);
    await admin.must(`PUT ${file.path}`, file.bytes);
    const state = await standIn.snapshot();

    const poll = admin.pull({ since: (await admin.pull()).cursor, wait: 25 });
    await standIn.restore();
    expect((await poll).reason).toBe('signed-out');
    await standIn.restore(state);
    expect((await admin.must(`GET ${file.path}`)).bytes).toEqual(file.bytes);
  }));

test('the web app is served under a strict policy, cached only where its name holds a hash', () =>
  inLab((lab) => {
    const bundle = `entry-${'a'.repeat(32)}.js`;
    mkdirSync(lab.path('dist'));
    for (const name of ['secret.txt', 'dist/index.html', `dist/${bundle}`]) writeFileSync(lab.path(name), name);

    return withStandIn({ publicUrl: 'https://vault.example.org', webDir: lab.path('dist') }, async (standIn) => {
      const get = (path) => standIn.fetch(standIn.url + path);
      const { headers } = await get('/');

      expect(headers.get('content-security-policy')).toMatch(
        /default-src 'none'.*script-src 'self' 'wasm-unsafe-eval';/,
      );
      expect(headers.get('strict-transport-security')).toContain('max-age');
      expect(headers.get('cache-control')).toBe('no-cache');
      expect(headers.get('x-household-api')).toBeNull();
      expect((await get(`/${bundle}`)).headers.get('cache-control')).toContain('immutable');
      expect(await (await get('/join?code=22222222')).text()).toBe('dist/index.html');
      for (const path of ['/absent.js', '/..%2fsecret.txt', '/%00'])
        expect((await (await get(path)).json()).reason).toMatch(/not-found|invalid/);
    });
  }));
