import { screen } from '@testing-library/react-native';

import { until } from '../../../../test/household';
import { nodeRequire } from '../../../../test/outsideJest';
import { renderApp } from '../../../../test/renderApp';
import { addAttachment } from '../../../../test/seed';
import { sees, tap } from '../../../../test/taps';
import { vault } from '../../../store';

const { Refusal } = nodeRequire('../server/Refusal.js');

test('deleting an account asks first if a file cannot be sent', async () => {
  const { admin, ids, server } = await renderApp({ items: [{ title: 'Deed' }], role: 'adult' });
  server.context.blobs.put = () => Promise.reject(new Refusal('unavailable'));
  await addAttachment(vault, ids[0], { bytes: Uint8Array.of(1), mime: 'application/pdf', name: 'deed.pdf' });

  await tap('Settings', 'Delete account');
  await sees('You leave “Maple Street”');
  await tap('Delete account', 'Delete');
  await sees('1 file could not be sent');
  expect(admin.getState().household.members).toHaveLength(2);

  await tap('Delete anyway');
  await screen.findByRole('button', { name: 'Sign in with email' });
  await until(admin, ({ household }) => household.members.length === 1);
});
