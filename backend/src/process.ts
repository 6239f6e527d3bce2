import { StartupError } from './settings';

/** Runs a long-lived program: plain sentences for start-up faults, and a clean stop on a signal. */
export async function runUntilStopped(
  start: () => Promise<{ stop(): Promise<void> }>,
) {
  try {
    const running = await start();
    let stopping: Promise<never> | undefined;
    for (const signal of ['SIGINT', 'SIGTERM']) {
      process.on(signal, () => {
        stopping ??= running.stop().then(() => process.exit(0));
      });
    }
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
