import { StartupError } from './settings';

/** Runs a program whose refusals end it with a plain sentence and status 1. */
export async function runPlainly(program: () => Promise<void>) {
  try {
    await program();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Runs a long-lived program, and stops it cleanly on a signal. */
export const runUntilStopped = (
  start: () => Promise<{ stop(): Promise<void> }>,
) =>
  runPlainly(async () => {
    const running = await start();
    let stopping: Promise<never> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => {
        stopping ??= running.stop().then(() => process.exit(0));
      });
    }
  });
