import path from 'node:path';

import type { Command } from 'commander';

import { getErrorMessage } from './errors';

/** Resolves a path argument. npm runs scripts in the project's root, not where it was called. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}

/** Prints `error` without a stack trace and makes the exit status 1. */
export function reportError(error: unknown): void {
  console.error(`error: ${getErrorMessage(error)}`);
  process.exitCode = 1;
}

export function runCommand(command: Command): void {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // EPIPE only means that the reader, such as `head`, needs no more output.
    if (error.code !== 'EPIPE') reportError(error);
    process.exit();
  });
  command.showHelpAfterError().parseAsync().catch(reportError);
}
