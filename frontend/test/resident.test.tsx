import { DAY, toWallTime, UTC } from '@estate-pass/contract';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Alert, Platform, Share } from 'react-native';
import { PASSWORD } from '../../backend/test/client';
import { signOut } from '../stores/session';
import { launch, newEstate, openAs, press, see, server, type } from './harness';

async function pick(label, wall) {
  const face = new Date(`${wall}Z`);
  if (Platform.OS === 'ios')
    return fireEvent(screen.getByLabelText(label), 'valueChange', {}, face);
  await press(new RegExp(`^${label}`));
  for (const mode of ['date', 'time']) {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog).toMatchObject({ mode, timeZoneName: 'UTC' });
    await act(async () => dialog.onValueChange({}, face));
  }
}

test("a resident makes a pass in the community's zone and shares it", async () => {
  Notifications.state.granted = true;
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const estate = await newEstate({ time_zone: 'America/Coyhaique' });
  await openAs(estate.resident);
  await see('No passes yet — invite your first visitor.');
  await press('New pass');
  await type('Visitor name', 'Lucía Díaz');
  await press('North Gate', 'radio');
  const day = toWallTime((await server('now')) + 2 * DAY, UTC).slice(0, 10);
  await pick('Window start', `${day}T09:00`);
  await pick('Window end', `${day}T11:00`);
  await press('Save');
  await see(/^\w{3} \d+ .* 09:00–11:00$/);
  await press('Share');

  const [pass] = await estate.resident.items('/v1/passes');
  expect(pass.window_start).toBe(`${day}T12:00:00.000Z`);
  await see(pass.pin);
  expect(Share.share).toHaveBeenCalledWith({
    message: expect.stringMatching(
      `North Gate\nTime: .* 09:00–11:00\nPIN: ${pass.pin}\n${pass.link}$`,
    ),
  });
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('an arrival raises a notification that opens the pass to approve', async () => {
  Notifications.state.granted = true;
  const estate = await newEstate();
  const pass = await estate.newPass();
  await openAs(estate.resident);
  await see('Lucía Díaz');
  await estate.visitor.arrive(pass);
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content.title).toBe('Lucía Díaz is at the gate');
  await act(async () => Notifications.state.tap({ notification: { request } }));
  await press('Approve');
  await see('Approved');
  expect((await estate.guard.lookUp(pass.pin)).body.pass.status).toBe('approved');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(request.identifier);

  Notifications.dismissAllNotificationsAsync.mockClear();
  await act(signOut);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('with notifications refused the hint shows, and a pass can be cancelled', async () => {
  Notifications.state.granted = false;
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _text, buttons) => buttons[1].onPress());
  const estate = await newEstate();
  const pass = await estate.newPass();
  await openAs(estate.resident);
  await press(/Lucía Díaz/);
  await see('Notifications are off, so arrivals will only be seen in the app.');
  await press('Cancel pass');
  await see('Cancelled');
  expect((await estate.guard.lookUp(pass.pin)).code).toBe('pass_cancelled');
});

test('an invitation link opens Join with the code filled in', async () => {
  const { invitation } = await newEstate();
  launch(`/join?code=${invitation.code}`);
  await type('Password', PASSWORD);
  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue(invitation.code);
  await type('Repeat password', PASSWORD);
  await press('Join');
  await see('No passes yet — invite your first visitor.');
});
