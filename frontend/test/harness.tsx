import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { HOUR } from '@estate-pass/contract';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { clientFor, PASSWORD, succeeded } from '../../backend/test/client';
import { signOut } from '../stores/session';

let child;

export async function server(name, argument = undefined) {
  child.send([name, argument]);
  return (await once(child, 'message'))[0].result;
}

beforeAll(async () => {
  child = fork(join(__dirname, '../../backend/test/remote-server.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  await once(child, 'message');
  globalThis.testServerUrl = await server('url');
});
afterEach(async () => {
  await act(signOut);
  jest.clearAllMocks();
});
afterAll(async () => {
  child.disconnect();
  await once(child, 'exit');
});

export async function newEstate(details = {}) {
  const estate = await server('addEstate', details);
  const client = (person) => ({
    ...clientFor(globalThis.testServerUrl, person?.token),
    email: person?.email,
  });
  const resident = client(estate.resident);
  return {
    ...estate,
    resident,
    guard: client(estate.guard),
    visitor: client(),
    async newPass({ startsIn = 0, ...fields } = {}) {
      const start = (await server('now')) + startsIn;
      const window = { window_start: new Date(start), window_end: new Date(start + HOUR) };
      const input = {
        visitor_name: 'Lucía Díaz',
        party_size: 3,
        gate_id: estate.north,
        ...window,
        ...fields,
      };
      return succeeded(await resident.post('/v1/passes', input));
    },
  };
}

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export async function tapPin(pin) {
  for (const digit of pin) fireEvent.press(await screen.findByLabelText(digit));
}
export const see = async (words) =>
  expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

export function launch(location = '/') {
  return render(
    <ExpoRoot context={getMockContext(join(__dirname, '../app'))} location={location} />,
  );
}

export async function openAs({ email }) {
  const app = launch();
  await type('Email', email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await screen.findByRole('tab', { name: 'Settings' });
  return app;
}
