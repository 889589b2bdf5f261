import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderApp } from '../../../test/renderApp';
import { sees, signInAs, tap, typeIn } from '../../../test/taps';
import { vault } from '../../store';

const listening = jest.spyOn(BackHandler, 'addEventListener');

const heading = (name) => screen.findByRole('heading', { name });
const titles = () => vault.getRecords().map(({ data }) => data.title);

const systemBackTo = async (name) => {
  const [, pressBack] = listening.mock.lastCall;
  pressBack();
  await heading(name);
};

// The next save reaches the engine only once `meanwhile` is over, as it would on a slow phone.
const saveSlowly = async (meanwhile) => {
  const { apply } = vault;
  let goOn;
  const held = new Promise((resolve) => (goOn = resolve));
  const slow = jest.spyOn(vault, 'apply').mockImplementation((changes) => held.then(() => apply(changes)));

  await tap('Save');
  await meanwhile();
  slow.mockRestore();
  goOn();
};

test('Back during a save asks nothing, and the form closes once, whatever lies over it', async () => {
  await renderApp({ items: [{ pinned: true, template: 'code', title: 'Alarm', values: { code: '0042' } }] });

  await tap(/^Alarm/, 'Edit');
  await typeIn('Title', 'House alarm');
  await saveSlowly(() => tap('Back'));
  await heading('House alarm');
  expect(screen.queryByText('Discard your changes?')).toBeNull();

  await tap('Edit');
  await typeIn('Title', 'Shed alarm');
  await saveSlowly(() => tap('Options for Code'));
  await screen.findAllByText('Shed alarm', { includeHiddenElements: true });
  await systemBackTo('Shed alarm');

  await tap('Back');
  fireEvent.press(await screen.findByLabelText('Checklists'));
  await tap('New checklist');
  await typeIn('Title', 'Go-bag');
  await typeIn('Entry 1', 'Torch');
  await saveSlowly(() => tap('Back'));
  await sees('0/1');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(titles().sort()).toEqual(['Go-bag', 'Shed alarm']);
});

test('the system’s Back goes one step back in signing in and creating, and asks before it drops the rest', async () => {
  const { server } = await renderApp({ fresh: true, online: true });

  await tap('Sign in with email');
  await typeIn('Email', 'alex@example.com');
  await typeIn('Server address', server.url);
  await tap('Send code');
  await heading('Enter your code');
  await systemBackTo('Sign in');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com');

  await signInAs('alex@example.com');
  await typeIn('Your name', 'Alex');
  await systemBackTo('Stop signing in?');
  await tap('Carry on', 'Continue', /Create a household/);

  await typeIn('Household name', 'Maple');
  await tap('Continue', 'I have written it down');
  await heading('Check your phrase');
  await systemBackTo('Your recovery phrase');
  await systemBackTo('Name your household');
  expect(screen.getByLabelText('Household name')).toHaveDisplayValue('Maple');
  await systemBackTo('Discard your changes?');
  await tap('Discard');
  await heading('Hello, Alex');
});
