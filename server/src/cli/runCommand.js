import { ConfigError } from '../config.js';
import { ProblemError } from '../errors.js';

function isUsageError(error) {
  return (
    error instanceof ConfigError ||
    error instanceof ProblemError ||
    String(error.code).startsWith('ERR_PARSE_ARGS')
  );
}

/** Runs an entry point. A usage error prints its message only, and any error exits with status 1. */
export async function runCommand(command) {
  try {
    return await command();
  } catch (error) {
    console.error(isUsageError(error) ? error.message : error);
    return process.exit(1);
  }
}
