import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { launch, newEstate, openAs, press, see, tapPin, type } from './harness';

test('a guard checks a visitor in by PIN and later out', async () => {
  const estate = await newEstate();
  const app = await openAs(estate.guard);
  expect([...SecureStore.items.keys()]).toEqual(['session-token']);
  const pass = await estate.newPass({ plate: 'KJA 482' });
  await see(/3 people · KJA 482/);

  await tapPin(pass.pin);
  await press('Confirm');
  await see('Lucía Díaz checked in');
  expect(selectionAsync).toHaveBeenCalledTimes(6);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  app.unmount();
  launch();
  await press('Inside', 'tab');
  await see('Inside · 3 people');
  await press('Check out Lucía Díaz');
  await see('Inside · 0 people');
  await press('Undo: Checked out, Lucía Díaz');
  await see('Inside · 3 people');
  await press(/^Lucía Díaz/, 'link');
  await press('Exit not seen', 'radio');
  await press('Check out');
  await see('Inside · 0 people');
  await press('Log', 'tab');
  await waitFor(() => expect(screen.getAllByTestId('event-row')).toHaveLength(4));
  expect((await estate.resident.get(`/v1/passes/${pass.id}`)).body.status).toBe('departed');
});

test('the pad deletes, folds, forgets on leaving, and takes a paste or a hardware keyboard', async () => {
  const estate = await newEstate();
  const { pin } = await estate.newPass();
  await openAs(estate.guard);
  await tapPin('159');
  await press('Delete digit');
  await screen.findByLabelText('Check in: six-digit PIN · 1 5');
  fireEvent(screen.getByLabelText('Name, unit or plate'), 'focus');
  expect(screen.queryByTestId('number-pad')).toBeNull();
  await press('Log', 'tab');
  await press('Expected', 'tab');
  await screen.findByLabelText('Check in: six-digit PIN');

  getStringAsync.mockResolvedValue(`${pin.slice(0, 3)} ${pin.slice(3)}`);
  await press('Paste');
  await see('Pass is valid');
  await press('Back');
  const keys = screen.getByTestId('hardware-keys', { includeHiddenElements: true });
  expect(keys.props).toMatchObject({ showSoftInputOnFocus: false, autoFocus: true });
  const arabic = pin.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  for (const text of ['7', '', ...[1, 2, 3, 4, 5, 6].map((length) => arabic.slice(0, length))])
    keys.props.onChangeText(text);
  await see('Pass is valid');
});

test('an app built with no server address says so', async () => {
  const url = globalThis.testServerUrl;
  globalThis.testServerUrl = '';
  launch();
  await type('Email', 'sam@example.com');
  await type('Password', 'ten-chars!');
  await press('Sign in');
  await see(/built without its server’s address/).finally(() => (globalThis.testServerUrl = url));
});

test('a 401 clears the token and shows Sign in', async () => {
  const estate = await newEstate();
  await openAs(estate.guard);
  const headers = { authorization: `Bearer ${SecureStore.items.get('session-token')}` };
  await estate.visitor.delete('/v1/sessions/current', { headers });
  await see('You have been signed out. Sign in again.');
  await waitFor(() => expect(SecureStore.items.size).toBe(0));
});
