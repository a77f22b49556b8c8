import { fstatSync, fsyncSync, writeFileSync } from 'node:fs';
import { SetupError } from '../support/settings';

async function writeOut(text: string): Promise<void> {
  // To a file, Node's own stream drops what a nearly full disk did not take, and says nothing.
  if (fstatSync(1).isFile()) return (writeFileSync(1, text), fsyncSync(1));
  await new Promise<void>((resolve, reject) =>
    process.stdout.on('error', reject).write(text, (error) => (error ? reject(error) : resolve())),
  );
}

/** Standard output is broken or spent, so this can be told on standard error only. */
export class OutputError extends SetupError {}

/** Prints all of `text`, or fails and says what that leaves the operator with. */
export async function print(text: string, consequence: string): Promise<void> {
  await writeOut(text).catch(({ code }: NodeJS.ErrnoException) => {
    throw new OutputError(`The output could not be written (${code}). ${consequence}`);
  });
}
