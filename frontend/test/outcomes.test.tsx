import { DAY, HOUR, MINUTE, palettes } from '@estate-pass/contract';
import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, Vibration } from 'react-native';
import { io } from 'socket.io-client';
import { newEstate, openAs, press, see, server, tapPin } from './harness';

jest.mock('socket.io-client', () => jest.requireActual('./socket-stand-in'));

const otherPin = ({ pin }) => String((Number(pin) + 1) % 1e6).padStart(6, '0');
const PULSES = { go: 1, wait: 2, info: 2, stop: 3 };

let estate;
beforeEach(async () => {
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
  estate = await newEstate();
});

const step = {
  arrive: (pass) => estate.visitor.arrive(pass),
  approve: (pass) => estate.resident.answer(pass, 'approve'),
  deny: (pass) => estate.resident.answer(pass, 'deny'),
  cancel: (pass) => estate.resident.answer(pass, 'cancel'),
  enter: (pass) => estate.guard.checkIn(pass),
  leave: (pass) => estate.guard.checkOut(pass),
  wait: (ms) => () => server('advance', ms),
  move: (pass) => estate.resident.patch(`/v1/passes/${pass.id}`, { gate_id: estate.south }),
  postpone: (pass) => {
    const later = (time) => new Date(Date.parse(time) + DAY);
    return estate.resident.patch(`/v1/passes/${pass.id}`, {
      window_start: later(pass.window_start),
      window_end: later(pass.window_end),
    });
  },
};

async function expectResult(title, tone, button, advice = undefined) {
  await screen.findByRole('heading', { name: title });
  const result = screen.getByTestId('result');
  expect(result).toHaveStyle({ backgroundColor: palettes.light.tones[tone].tint });
  const [main] = within(within(result).getByTestId('main-actions')).getAllByRole('button');
  expect(main).toHaveAccessibleName(button);
  if (advice) expect(within(result).getByText(advice)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining(title),
  );
  const [pattern] = Vibration.vibrate.mock.lastCall;
  expect(pattern).toHaveLength(PULSES[tone] * (Platform.OS === 'ios' ? 1 : 2));
  if (Platform.OS === 'ios')
    for (const period of pattern.slice(1)) expect(period).toBeGreaterThan(400);
}

test.each([
  ['Pass is valid', [], 'go', 'Confirm', 'Ana Reis · Unit B-12'],
  ['Host approved', [step.arrive, step.approve], 'go', 'Confirm', 'Lucía Díaz'],
  ['Pass starts tomorrow', [step.postpone], 'wait', 'Admit early', /^\w{3} \d+ \w+ .*\d\d:\d\d/],
  ['Visitor is late', [step.wait(HOUR + MINUTE)], 'wait', 'Confirm', /still valid/],
  ['Waiting for the host', [step.arrive], 'wait', 'Next visitor', /^(10:00|9:\d\d)$/],
  [
    'Host has not answered',
    [step.arrive, step.wait(10 * MINUTE)],
    'wait',
    'Confirm',
    /You may admit/,
  ],
  ['Host denied entry', [step.arrive, step.deny], 'stop', 'Next visitor', /^Do not admit/],
  ['Pass was cancelled', [step.cancel], 'stop', 'Next visitor', /^Do not admit/],
  ['Pass has expired', [step.wait(3 * HOUR)], 'stop', 'Next visitor', /^Do not admit/],
  ['Pass was already used', [step.enter, step.leave], 'stop', 'Next visitor', /one entry/],
  ['Already inside', [step.enter], 'info', 'Next visitor', /^\d\d:\d\d · Guard: Sam Okoro$/],
  [
    'Already inside',
    [step.enter, step.wait(10 * MINUTE)],
    'info',
    'Check out',
    /If they are leaving/,
  ],
  ['Pass is for another gate', [step.move], 'stop', 'Next visitor', /names the right gate/],
])('%s', async (title, steps, tone, button, advice) => {
  const pass = await estate.newPass();
  for (const take of steps) await take(pass);
  await openAs(estate.guard);
  await tapPin(pass.pin);
  await expectResult(title, tone, button, advice);

  await press(button);
  await see(button === 'Next visitor' ? 'Check in' : /^Lucía Díaz checked (in|out)$/);
  expect(screen.queryByTestId('result')).toBeNull();
});

test('the wait ends by itself when the host answers', async () => {
  const pass = await estate.newPass();
  await step.arrive(pass);
  await openAs(estate.guard);
  await tapPin(pass.pin);
  await see('Waiting for the host');
  await step.approve(pass);
  // Nothing polls this often while the socket is up, so only its event can bring the answer.
  io().emit('pass:answered', { pass_id: pass.id });
  await expectResult('Host approved', 'go', 'Confirm');
});

test.each([
  [
    'Pass has changed',
    (pass) => estate.resident.patch(`/v1/passes/${pass.id}`, { plate: 'NEW 1' }),
    'wait',
    'Confirm',
    'NEW 1',
  ],
  ['Pass was cancelled', step.cancel, 'stop', 'Next visitor', /^Do not admit/],
  ['Already inside', step.enter, 'stop', 'Next visitor', /already checked in/],
])('between the look-up and the confirm: %s', async (title, change, tone, button, advice) => {
  const pass = await estate.newPass();
  await openAs(estate.guard);
  await tapPin(pass.pin);
  await see('Pass is valid');
  await change(pass);
  await press('Confirm');
  await expectResult(title, tone, button, advice);
});

test('unknown PINs count down to the lock', async () => {
  const wrong = otherPin(await estate.newPass());
  await openAs(estate.guard);
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await tapPin(wrong);
    await expectResult(
      'PIN not recognised',
      'stop',
      'Next visitor',
      `${left} left before the PIN field locks.`,
    );
    await press('Next visitor');
  }
  await tapPin(wrong);
  await see('Too many wrong PINs');
  await see(/^4:[0-5]\d$/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Too many wrong PINs',
  );
  expect(screen.queryByTestId('number-pad')).toBeNull();
});
