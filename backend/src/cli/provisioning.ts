import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { fields } from '@estate-pass/contract';
import type { Command } from 'commander';
import { object } from 'yup';
import { addAdministrator } from '../accounts/lifecycle';
import { findLiveAccount, type Actor } from '../accounts/queries';
import type { Authority } from '../audit/actions';
import { addCommunity, addGate, addUnit } from '../communities/actions';
import { findCommunity } from '../communities/queries';
import { openDatabase, sqliteFile } from '../platform/database';
import { Platform, type Work } from '../platform/platform';
import { invalidField, valid } from '../platform/refusal';
import { readSettings, SetupError } from '../platform/settings';
import { closeCommand, inviteCommand, reissueCommand, type HouseholdOptions } from './households';
import { print } from './output';

type Options = HouseholdOptions & { community?: string; timeZone?: string };

export async function withPlatform<Result>(
  job: (platform: Platform) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings(process.env);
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

const run = (action: Action) => async (options: Options, command: Command) =>
  report(
    await withPlatform((platform) => platform.write((work) => action(work, options))),
    command,
  );

async function backUp(file: string, _options: Options, command: Command): Promise<void> {
  const { databaseUrl, dataDir } = readSettings(process.env);
  if (!databaseUrl && !existsSync(sqliteFile(dataDir))) {
    throw new SetupError(`There is no database in ${dataDir}. Set DATA_DIR as the server does.`);
  }
  if (existsSync(file)) throw new SetupError(`${file} already exists. Give a new file name.`);
  if (!existsSync(dirname(file)))
    throw new SetupError(`The folder ${dirname(file)} does not exist.`);
  await withPlatform((platform) => platform.database.backUp(file));
  await report({ file }, command);
}

export const COMMUNITY = ['--community <id>', 'the id that "community add" printed'] as const;
const NAME = ['--name <name>', 'the name to show'] as const;
const EMAIL = ['--email <email>', 'the email that the person signs in with'] as const;
const MOVING_OUT = [
  '--moving-out',
  "close the unit's other residents and hide its records from those who follow",
] as const;
const STAYS = ['--stays <email...>', 'who stays in the unit; see --moving-out'] as const;

export function addProvisioning(program: Command): void {
  const add = (noun: string, description: string): Command =>
    program.command(noun).description(description).command('add').description(description);

  add('community', 'add a community')
    .requiredOption(...NAME)
    .requiredOption('--time-zone <zone>', 'an IANA zone, such as America/New_York')
    .option('--locale <locale>', 'en, es, fr or pt', 'en')
    .action(
      run((work, options) => addCommunity(work, { ...options, time_zone: options.timeZone })),
    );

  add('gate', 'add a gate')
    .requiredOption(...COMMUNITY)
    .requiredOption(...NAME)
    .action(run(inCommunity(addGate)));

  add('unit', 'add a unit')
    .requiredOption(...COMMUNITY)
    .requiredOption('--label <label>', 'such as B-12')
    .action(run(inCommunity(addUnit)));

  add('administrator', "add an administrator, or reset one's access")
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
