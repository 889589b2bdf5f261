import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// Presses each in turn, once it is there and enabled. A sheet's control comes after the screen's.
const tapAs = async (role, ...names) => {
  for (const name of names) {
    fireEvent.press((await screen.findAllByRole(role, { disabled: false, name })).at(-1));
    await waitFor(() => {});
  }
};

const tap = (...names) => tapAs('button', ...names);

const typeIn = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

const sees = (text) => screen.findAllByText(text);

const signInAs = async (email, server) => {
  await typeIn('Email', email);
  if (server) await typeIn('Server address', server.url);
  await tap('Send code');
  await typeIn('Six-digit code', '123456');
  await tap('Sign in');
};

export { sees, signInAs, tap, tapAs, typeIn };
