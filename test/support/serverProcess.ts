import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a Node program of the project, keeping what it prints. */
export function runProgram(args, env) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => (output += chunk));
  const exited = once(child, 'close').then(([code]) => ({ code, output }));
  return {
    pid: child.pid,
    exited,
    output: () => output,
    printed: pattern =>
      new Promise((resolve, reject) => {
        const look = () =>
          pattern.test(output) && resolve(pattern.exec(output));
        child.stdout.on('data', look);
        look();
        void exited.then(() =>
          reject(new Error(`The program ended:\n${output}`)),
        );
      }),
    kill(signal = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}

/** The same, for a program that has only the system's clock, which then runs on from `now`. */
export const runProgramAt = (now, args, env) =>
  runProgram(['--import', './test/support/shiftedClock.js', ...args], {
    ...env,
    START_AT: now.toISOString(),
  });

/** One of the programs that the run has compiled, as `runProgram` takes it. */
export const compiled = name => `${process.env.PROGRAMS}/${name}.js`;

export const DEV_API = [compiled('dev'), '--api-only'];

/** The dev server in a process of its own. It starts from the database's clock, and sweeps by itself. */
export async function spawnServer(DATABASE_URL, env = {}) {
  const program = runProgram(DEV_API, {
    DATABASE_URL,
    PORT: '0',
    DATABASE_POOL_SIZE: '6',
    ...env,
  });
  const [, url] = await program.printed(/Server +(http:\S+)/);
  return { ...program, url };
}
