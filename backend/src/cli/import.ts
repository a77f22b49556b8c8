import { readFileSync, statSync } from 'node:fs';
import { LIMITS, translator } from '@estate-pass/contract';
import type { Command } from 'commander';
import type { Platform } from '../platform/platform';
import { invitationsCsv, prepareImport } from '../roster/actions';
import { readRoster } from '../roster/entries';
import { lookAlikeUnits, skippedLines } from '../roster/notes';
import { planImport } from '../roster/queries';
import { tooLarge } from '../roster/sheet';
import { occupantLine } from './households';
import { OutputError, print } from './output';
import { COMMUNITY, operatorOf, withPlatform } from './provisioning';

interface ImportOptions {
  community: string;
  dryRun?: boolean;
  renew?: boolean;
}

async function runImport(
  platform: Platform,
  file: string,
  options: ImportOptions,
  asJson: boolean,
): Promise<void> {
  const { dryRun, renew = false } = options;
  if (statSync(file).size > LIMITS.rosterBytes) throw tooLarge();
  const roster = await readRoster(readFileSync(file));
  const { plan, save, ...prepared } = await platform.read(async (work) => {
    const by = await operatorOf(work, options);
    const planned = await planImport(work, by.communityId, roster);
    return { plan: planned, ...(await prepareImport(work, by, planned, renew)) };
  });
  const invitations = prepared.invitations.map((one) =>
    dryRun ? { ...one, code: null, link: null } : one,
  );
  const t = translator('en');
  const others = plan.housemates.map((one) => `${one.unit}: ${occupantLine(one)}`);
  const notes = [
    ...(await lookAlikeUnits(plan)).map((labels) => `${t('roster.lookAlike')} ${labels}`),
    ...skippedLines(t, roster, plan),
  ];

  // Codes are stored hashed, so they are saved only once they are known to be in the operator's hands.
  const output = asJson
    ? `${JSON.stringify({ invitations, others, notes })}\n`
    : await invitationsCsv(invitations);
  await print(output, 'Nothing was imported.');
  if (!dryRun) {
    await platform.write(save).catch(({ message }: Error) => {
      throw new OutputError(
        `Nothing was imported, and the codes that were printed are void. ${message}`,
      );
    });
  }
  if (asJson) return;
  const unchanged = roster.entries.length - invitations.length;
  const total = `Invitations: ${invitations.length}. Left as they were: ${unchanged}.${dryRun ? ' Dry run: nothing was saved.' : ''}`;
  console.error([...others.map((line) => `Already in unit ${line}`), ...notes, total].join('\n'));
}

export function addImport(program: Command): void {
  program
    .command('import <file>')
    .description('invite everyone in a CSV roster, and print their links and codes as CSV')
    .requiredOption(...COMMUNITY)
    .option('--dry-run', 'check and list, but save nothing')
    .option('--renew', 'also give new codes to those who have not joined yet')
    .action((file: string, options: ImportOptions, command: Command) =>
      withPlatform((platform) =>
        runImport(platform, file, options, command.optsWithGlobals().json),
      ),
    );
}
