import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../../test/renderApp';
import { categoryId } from '../../../../test/seed';
import { sees, tap, tapAs } from '../../../../test/taps';
import { vault } from '../../../store';

const imported = (title) => ({ category: 'financial_legal', template: 'contact', title });

test('several items move at once, after saying who will see them', async () => {
  const { addMember, ids } = await renderApp({ items: ['Bank', 'Dentist', 'Plumber'].map(imported), online: true });
  await addMember('Jo', 'teen');

  await tap(/^Financial & Legal/, 'Move several');
  await tapAs('checkbox', 'Dentist', 'Plumber');
  await tap('Move 2 items', 'Services & Professionals');
  await sees('Jo will now see them.');
  await tap('Move');
  await screen.findByRole('button', { disabled: true, name: 'Tick something to move' });
  await tap('Back');

  await sees('1 item');
  expect(ids.map((id) => vault.getRecord(id).category)).toEqual(
    ['financial_legal', 'services', 'services'].map((kind) => categoryId(vault, kind)),
  );
});
