import { screen, waitFor } from '@testing-library/react-native';

import { phone, setAppState } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { addAttachment } from '../../../../test/seed';
import { tap, tapAs } from '../../../../test/taps';
import { vault } from '../../../store';

test('Emergency prints and shares as a PDF, with a photo and a secret only once they are ticked', async () => {
  const fields = [{ label: 'Padlock', secret: true, value: '0042' }];
  await renderApp({
    items: [{ fields, template: 'shutoff', title: 'Water', values: { where: 'Under the stairs' } }, { title: 'Diary' }],
    prepare: ({ ids }) =>
      addAttachment(vault, ids[0], { bytes: new Uint8Array([1, 2, 3]), mime: 'image/png', name: 'Valve' }),
  });
  await tap(/^Emergency(?! &)/);
  await tap(/Print/);
  await screen.findByText('No secret fields will be printed.');

  await tap('Print');
  await waitFor(() => expect(phone.printed).toHaveLength(1));
  expect(phone.printed[0]).toContain('Under the stairs');
  expect(phone.printed[0]).not.toMatch(/0042|Diary|<img/);

  await tap('Change what is on it');
  await tapAs('checkbox', /Padlock/);
  await tapAs('checkbox', /Valve/);
  await tap('Preview 1 selected');
  await tap('Share PDF');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(phone.shared[0].name).toMatch(/^sheet-.*\.pdf$/);
  expect(Buffer.from(phone.shared[0].bytes).toString()).toMatch(/0042.*data:image\/png;base64,AQID/s);

  setAppState('background');
  await waitFor(() => expect(screen.queryByText('0042', { includeHiddenElements: true })).toBeNull());
});

test('printing from one person’s card leaves everyone else off the sheet', async () => {
  const allergy = (about, substance) => ({ about, template: 'allergy', title: 'Allergy', values: { substance } });
  await renderApp({ items: [allergy('Ada', 'Peanuts'), allergy('Bo', 'Latex')] });

  await tap(/^Emergency(?! &)/);
  await tapAs('radio', 'Bo');
  await tap('Print or share', 'Print');

  await waitFor(() => expect(phone.printed.at(-1)).toContain('Latex'));
  expect(phone.printed.at(-1)).not.toContain('Peanuts');
});
