#!/usr/bin/env node
import { causeText, translator, type ApiError } from '@estate-pass/contract';
import { Command, CommanderError } from 'commander';
import { version } from '../../../package.json';
import { RosterRefusal } from '../roster/problems';
import { Refusal } from '../support/refusal';
import { readSettings, SetupError } from '../support/settings';
import { addImport } from './import';
import { OutputError } from './output';
import { addProvisioning } from './provisioning';

const asJson = process.argv.includes('--json');

const program = new Command('estate-pass')
  .description('Visitor passes and a gate log for gated communities')
  .version(version)
  .option('--json', 'print one JSON value and nothing else')
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ outputError: () => undefined })
  .exitOverride();

// The server's modules load only for the commands that serve.
program
  .command('serve')
  .description('run the server')
  .action(async () => (await import('./serve')).serve(readSettings(process.env)));
program
  .command('demo')
  .description('run a sample estate on loopback, in a temporary database')
  .action(async () => (await import('./demo')).demo(readSettings(process.env), asJson));
addProvisioning(program);
addImport(program);

function explain(error: unknown): Omit<ApiError, 'code'> & { code: string } {
  if (error instanceof RosterRefusal) return error.toJSON();
  if (error instanceof Refusal) {
    const options = error.details?.fields?.map(
      (problem) => `--${problem.field.replace('_', '-')}: ${causeText(translator('en'), problem)}`,
    );
    return { ...error.toJSON(), message: options?.join('\n') ?? error.message };
  }
  if (error instanceof CommanderError)
    return { code: 'usage', message: error.message.replace('error: ', '') };
  if (error instanceof SetupError) return { code: 'setup', message: error.message };
  const { message, code } = error as NodeJS.ErrnoException;
  // With a code it came from the file system or the database, and the stack would not help.
  if (code) return { code: 'failed', message: `${message} (${code})` };
  throw error;
}

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError && /help|version/i.test(error.code)) {
    process.exitCode = error.exitCode;
  } else {
    const fault = explain(error);
    if (asJson && !(error instanceof OutputError)) console.log(JSON.stringify({ error: fault }));
    else console.error(fault.message);
    process.exitCode = 1;
  }
}
