import { readFileSync, statSync } from 'node:fs';
import { LIMITS, translator } from '@estate-pass/contract';
import type { Command } from 'commander';
import type { Work } from '../platform/platform';
import {
  entryOfAccount,
  housematesOf,
  importRoster,
  invitationRow,
  invitationsCsv,
  notYetJoined,
  planImport,
} from '../roster/actions';
import { readRoster } from '../roster/entries';
import { lookAlikeUnits, skippedLines } from '../roster/notes';
import { tooLarge } from '../roster/sheet';
import { occupantLine } from './households';
import { COMMUNITY, operatorOf, withPlatform } from './provisioning';

interface ImportOptions {
  community: string;
  dryRun?: boolean;
  renew?: boolean;
}

async function runImport(
  file: string,
  { community, dryRun, renew = false }: ImportOptions,
  command: Command,
): Promise<void> {
  if (statSync(file).size > LIMITS.rosterBytes) throw tooLarge();
  const roster = await readRoster(readFileSync(file));

  async function preview(work: Work): ReturnType<typeof importRoster> {
    const plan = await planImport(work, await operatorOf(work, { community }), roster);
    const renewed = renew ? notYetJoined(plan).map(entryOfAccount) : [];
    return {
      invitations: [...plan.newPeople, ...renewed].map((entry) => invitationRow(entry)),
      housemates: await housematesOf(work, plan),
      plan,
    };
  }
  const { invitations, housemates, plan } = await withPlatform((platform) =>
    dryRun
      ? platform.read(preview)
      : platform.write(async (work) =>
          importRoster(work, await operatorOf(work, { community }), roster, renew),
        ),
  );

  const others = housemates.map((one) => `${one.unit}: ${occupantLine(one)}`);
  const t = translator('en');
  const notes = [
    ...lookAlikeUnits(plan).map((labels) => `${t('roster.lookAlike')} ${labels}`),
    ...skippedLines(t, roster, plan),
  ];
  if (command.optsWithGlobals().json)
    return console.log(JSON.stringify({ invitations, others, notes }));
  process.stdout.write(invitationsCsv(invitations));
  for (const line of others) console.error(`Already in unit ${line}`);
  if (notes.length > 0) console.error(notes.join('\n'));
  const unchanged = roster.entries.length - invitations.length;
  console.error(
    `Invitations: ${invitations.length}. Left as they were: ${unchanged}.${dryRun ? ' Dry run: nothing was saved.' : ''}`,
  );
}

export function addImport(program: Command): void {
  program
    .command('import <file>')
    .description('invite everyone in a CSV roster, and print their links and codes as CSV')
    .requiredOption(...COMMUNITY)
    .option('--dry-run', 'check and list, but save nothing')
    .option('--renew', 'also give new codes to those who have not joined yet')
    .action(runImport);
}
