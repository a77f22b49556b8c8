import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { launch, newEstate, openAs, press, see, type } from './harness';

test('a guard checks a visitor in by PIN and later out', async () => {
  const estate = await newEstate();
  const app = await openAs(estate.guard);
  expect([...SecureStore.items.keys()]).toEqual(['session-token']);
  const pass = await estate.newPass({ plate: 'KJA 482' });
  await see(/3 people · KJA 482/);

  const field = screen.getByLabelText('Check in: six-digit PIN');
  expect(field.props.inputMode).toBe('numeric');
  await type('Check in: six-digit PIN', pass.pin);
  await press('Confirm');
  await see('Lucía Díaz checked in');
  expect(field.props.value).toBe('');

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

test('a 401 clears the token and shows Sign in', async () => {
  const estate = await newEstate();
  await openAs(estate.guard);
  const headers = { authorization: `Bearer ${SecureStore.items.get('session-token')}` };
  await estate.visitor.delete('/v1/sessions/current', { headers });
  await see('You have been signed out. Sign in again.');
  await waitFor(() => expect(SecureStore.items.size).toBe(0));
});
