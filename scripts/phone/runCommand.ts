import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Returns the standard output. Rejects with the standard error when the exit code is not 0. */
export async function runCommand(command: string, commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(command, commandArguments, { maxBuffer: Infinity });
  return stdout;
}

export function runExpo(cliArguments: string[]): Promise<string> {
  return runCommand(process.execPath, ['scripts/expo.js', ...cliArguments]);
}
