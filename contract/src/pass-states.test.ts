import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from './limits';
import { decidePass, OPEN_STATUSES, PASS_STATUSES } from './pass-states';

const ACTIONS = ['edit', 'cancel', 'arrive', 'approve', 'deny', 'check_in', 'check_out'];
const START = 100 * HOUR;
const END = START + 2 * HOUR;
const passIn = (status) => ({ status, window_start: START, window_end: END, arrived_at: START });
const outcome = (status, action, now) => decidePass(passIn(status), action, now).status ?? '-';

test.for([
  ['expected', 'expected cancelled arrived_pending - - inside -'],
  ['arrived_pending', '- cancelled arrived_pending approved denied - -'],
  ['approved', '- - approved - - inside -'],
  ['denied', '- - - - - - -'],
  ['inside', '- - - - - - departed'],
  ['departed', '- - - - - - -'],
  ['cancelled', '- - - - - - -'],
  ['expired', '- - - - - - -'],
])('inside the window, %s allows: %s', ([status, row]) => {
  expect(ACTIONS.map((action) => outcome(status, action, START)).join(' ')).toBe(row);
});

test('Arrived works from 30 minutes before the window through its end', () => {
  const edges = [START - 30 * MINUTE - 1, START - 30 * MINUTE, END, END + 1];
  expect(edges.map((now) => decidePass(passIn('expected'), 'arrive', now).ok)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('from two hours after the window, nothing but a check-out can happen', () => {
  const anyAction = fc.constantFrom(...ACTIONS, 'admit_early');
  const property = fc.property(
    fc.constantFrom(...PASS_STATUSES),
    anyAction,
    fc.nat(),
    (status, action, later) => {
      const decision = decidePass(passIn(status), action, END + 2 * HOUR + later);
      expect(decision.ok).toBe(status === 'inside' && action === 'check_out');
      if (action === 'check_in' && OPEN_STATUSES.includes(status))
        expect(decision.refusal).toBe('pass_expired');
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
