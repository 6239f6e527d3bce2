import { spawnSync } from 'node:child_process';

/**
 * Tells Linux that this process and those it starts are batch work. A thread that is sent
 * a message then waits its turn and takes several at once, where it would interrupt
 * the sender for each. A system without `chrt` runs the same tests, only slower.
 */
export default function markAsBatchWork() {
  spawnSync('chrt', ['--batch', '--pid', '0', String(process.pid)]);
}
