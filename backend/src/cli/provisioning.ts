import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { fields } from '@estate-pass/contract';
import type { Command } from 'commander';
import { object } from 'yup';
import { findLiveAccount, type Actor } from '../accounts/queries/actors';
import type { Authority } from '../audit/actions';
import { addCommunity, addGate, addUnit } from '../communities/actions';
import { allCommunities, findCommunity, gatesOf, unitsOf } from '../communities/queries';
import { openDatabase, sqliteFile } from '../database/database';
import { addAdministrator } from '../people/actions/lifecycle';
import { Platform, type Work } from '../platform/platform';
import { invalidField, valid } from '../support/refusal';
import { readSettings, SetupError } from '../support/settings';
import { closeCommand, inviteCommand, reissueCommand, type HouseholdOptions } from './households';
import { print } from './output';

type Options = HouseholdOptions & { community?: string; timeZone?: string };

/** Only the first step creates a database, so a mistyped DATA_DIR cannot pass for an empty one. */
export async function withPlatform<Result>(
  job: (platform: Platform) => Promise<Result>,
  { mayCreate = false } = {},
): Promise<Result> {
  const settings = readSettings(process.env);
  if (!mayCreate && !settings.databaseUrl && !existsSync(sqliteFile(settings.dataDir))) {
    throw new SetupError(
      `There is no database in ${settings.dataDir}. Set DATA_DIR as the server does, or begin with "community add".`,
    );
  }
  const database = await openDatabase(settings);
  try {
    return await job(new Platform(settings, database));
  } finally {
    await database.close();
  }
}

export async function operatorOf(work: Work, options: Options): Promise<Authority> {
  const { community } = valid(object({ community: fields.recordId() }), options);
  if (!(await findCommunity(work, community))) throw invalidField('community', 'not_found');
  return { communityId: community, actorId: null };
}

type Action = (work: Work, options: Options) => Promise<object>;

const inCommunity =
  (act: (work: Work, by: Authority, options: Options) => Promise<object>): Action =>
  async (work, options) =>
    act(work, await operatorOf(work, options), options);

const onAccount =
  (act: (work: Work, by: Authority, account: Actor, options: Options) => Promise<object>): Action =>
  async (work, options) => {
    const account = await findLiveAccount(
      work,
      valid(object({ email: fields.email() }), options).email,
    );
    if (!account) throw invalidField('email', 'not_found');
    return act(work, { communityId: account.community_id, actorId: null }, account, options);
  };

function report(result: object, command: Command): Promise<void> {
  const lines = Object.entries(result).flatMap(([name, value]) =>
    [value].flat().map((one) => `${name}: ${one}`),
  );
  const text = command.optsWithGlobals().json ? JSON.stringify(result) : lines.join('\n');
  return print(`${text}\n`, 'The change itself was made. If it gave a code, reissue that.');
}

const list =
  (read: (work: Work, options: Options) => Promise<object[]>) =>
  async (options: Options, command: Command) => {
    const items = await withPlatform((platform) => platform.read((work) => read(work, options)));
    const lines = command.optsWithGlobals().json
      ? [JSON.stringify({ items })]
      : items.map((item) => Object.values(item).join('\t'));
    await print(lines.map((line) => `${line}\n`).join(''), 'Nothing was changed.');
  };

const run =
  (action: Action, opening?: { mayCreate: boolean }) =>
  async (options: Options, command: Command) =>
    report(
      await withPlatform((platform) => platform.write((work) => action(work, options)), opening),
      command,
    );

async function backUp(file: string, _options: Options, command: Command): Promise<void> {
  if (existsSync(file)) throw new SetupError(`${file} already exists. Give a new file name.`);
  if (!existsSync(dirname(file)))
    throw new SetupError(`The folder ${dirname(file)} does not exist.`);
  await withPlatform((platform) => platform.database.backUp(file));
  await report({ file }, command);
}

export const COMMUNITY = [
  '--community <id>',
  'the id that "community add" or "community list" printed',
] as const;
const NAME = ['--name <name>', 'the name to show'] as const;
const EMAIL = ['--email <email>', 'the email that the person signs in with'] as const;
const MOVING_OUT = [
  '--moving-out',
  "close the unit's other residents and hide its records from those who follow",
] as const;
const STAYS = ['--stays <email...>', 'who stays in the unit; see --moving-out'] as const;

export function addProvisioning(program: Command): void {
  const communities = program.command('community').description('add or list communities');
  const gates = program.command('gate').description('add or list gates');
  const units = program.command('unit').description('add or list units');
  const administrators = program.command('administrator').description('add an administrator');
  const add = (noun: Command, description: string): Command =>
    noun.command('add').description(description);

  communities
    .command('list')
    .description('list the communities, with their ids')
    .action(list(allCommunities));
  gates
    .command('list')
    .description('list the gates, with their ids')
    .requiredOption(...COMMUNITY)
    .action(
      list(async (work, options) => {
        const rows = await gatesOf(work, (await operatorOf(work, options)).communityId);
        return rows.map(({ id, name, active }) => ({
          id,
          name,
          status: active ? 'active' : 'deactivated',
        }));
      }),
    );
  units
    .command('list')
    .description('list the units, with their ids')
    .requiredOption(...COMMUNITY)
    .action(
      list(async (work, options) => {
        const rows = await unitsOf(work, (await operatorOf(work, options)).communityId);
        return rows.map(({ id, label }) => ({ id, label }));
      }),
    );

  add(communities, 'add a community')
    .requiredOption(...NAME)
    .requiredOption('--time-zone <zone>', 'an IANA zone, such as America/New_York')
    .option('--locale <locale>', 'en, es, fr or pt', 'en')
    .action(
      run((work, options) => addCommunity(work, { ...options, time_zone: options.timeZone }), {
        mayCreate: true,
      }),
    );

  add(gates, 'add a gate')
    .requiredOption(...COMMUNITY)
    .requiredOption(...NAME)
    .action(run(inCommunity(addGate)));

  add(units, 'add a unit')
    .requiredOption(...COMMUNITY)
    .requiredOption('--label <label>', 'such as B-12')
    .action(run(inCommunity(addUnit)));

  add(administrators, "add an administrator, or reset one's access")
    .requiredOption(...COMMUNITY)
    .requiredOption(...NAME)
    .requiredOption(...EMAIL)
    .action(
      run(inCommunity(async (...given) => ({ link: (await addAdministrator(...given)).link }))),
    );

  program
    .command('invite')
    .description('invite a resident or a guard')
    .requiredOption(...COMMUNITY)
    .requiredOption('--role <role>', 'resident or guard')
    .requiredOption(...NAME)
    .requiredOption(...EMAIL)
    .option('--unit <id>', "a resident's unit")
    .option('--gate <id>', "a guard's gate")
    .option(...MOVING_OUT)
    .option(...STAYS)
    .action(run(inCommunity(inviteCommand)));

  program
    .command('reissue')
    .description("end a person's password and sessions, and give them a new code")
    .requiredOption(...EMAIL)
    .action(run(onAccount(reissueCommand)));

  program
    .command('close')
    .description('close an account; its gate records stay')
    .requiredOption(...EMAIL)
    .option(...MOVING_OUT)
    .option(...STAYS)
    .action(run(onAccount(closeCommand)));

  program
    .command('backup <file>')
    .description('copy the SQLite database, also while the server runs')
    .action(backUp);
}
