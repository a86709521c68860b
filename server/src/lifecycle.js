import { StartupError } from '#src/errors.js';

/** Runs an entry point. A StartupError ends the process with its message and no stack trace. */
export async function runProcess(start) {
  try {
    await start();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Resolves with the name of the first SIGINT or SIGTERM. Repeats do not interrupt the drain. */
export function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
