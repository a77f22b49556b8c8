import type { InputOf } from '@estate-pass/contract';
import type { Work } from '../../platform/platform';
import type { Actor } from '../queries/actors';

export async function savePreferences(
  { db }: Work,
  actor: Actor,
  choices: InputOf<'savePreferences'>['body'],
): Promise<Actor> {
  const { theme = actor.theme, locale = actor.locale, push_token } = choices;
  await db
    .updateTable('accounts')
    .set({ theme, locale, push_token })
    .where('id', '=', actor.id)
    .execute();
  return { ...actor, theme, locale };
}
