import { fields } from '@estate-pass/contract';
import type { TFunction } from 'i18next';
import { object } from 'yup';
import type { Occupant } from '../accounts/queries/households';
import { html, type Html } from '../pages/html';
import type { HouseholdAnswer } from '../people/actions/lifecycle';
import { Refusal, valid } from '../support/refusal';

const answerInput = object({ household: fields.choice(['stays', 'moves_out']) });

const idsOf = (occupants: Occupant[]): string => occupants.map(({ id }) => id).join();

export const describeOccupant = (t: TFunction, { name, email, standing }: Occupant): string =>
  `${name} · ${email} · ${t(`console.${standing}`)}`;

/** The part of a form that lists a unit's other people and asks who stays. */
export function householdQuestion(t: TFunction, occupants: Occupant[]): Html {
  const choice = (value: string, label: string): Html =>
    html`<label class="tick"
      ><input type="radio" name="household" value="${value}" required />${label}</label
    >`;
  return html`<input type="hidden" name="listed" value="${idsOf(occupants)}" />
    <p class="label">${t('move.others')}</p>
    <ul>
      ${occupants.map((occupant) => html`<li>${describeOccupant(t, occupant)}</li>`)}
    </ul>
    <fieldset>
      <legend>${t('move.question')}</legend>
      ${choice('stays', t('move.no'))} ${choice('moves_out', t('move.yes'))}
    </fieldset>
    <fieldset>
      <legend>${t('move.whoStays')}</legend>
      ${occupants.map(
        ({ name, email }) =>
          html`<label class="tick"
            ><input type="checkbox" name="stays" value="${email}" />${name}</label
          >`,
      )}
      <p class="muted">${t('move.whoStaysNote')}</p>
    </fieldset>`;
}

/** An answer counts only for the people that the question listed. */
export function readAnswer(body: Record<string, unknown>, occupants: Occupant[]): HouseholdAnswer {
  if (body.listed !== idsOf(occupants)) throw new Refusal('household_changed');
  const movingOut = valid(answerInput, body).household === 'moves_out';
  const ticked = [body.stays].flat();
  const stayers = occupants.filter(({ email, standing }) =>
    movingOut ? ticked.includes(email) : standing !== 'shut_out',
  );
  return { movingOut, staying: stayers.map(({ email }) => email) };
}
