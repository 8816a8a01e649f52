import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';

const ENVIRONMENT_DIRECTORY = '.cache/models/python';
export const OUTPUT_DIRECTORY = '.cache/models/reference';

function runCommand(command, ...args) {
  execFileSync(command, args, { stdio: 'inherit' });
}

export default function buildReference() {
  const python = `${ENVIRONMENT_DIRECTORY}/bin/python`;
  runCommand('python3', '-m', 'venv', ENVIRONMENT_DIRECTORY);
  runCommand(
    python,
    '-m',
    'pip',
    'install',
    '--quiet',
    '--no-deps',
    '--requirement',
    'test/models/requirements.txt',
  );
  // Marian would resume training from an earlier run's files.
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY);
  runCommand(python, 'test/models/reference.py', OUTPUT_DIRECTORY);
}
