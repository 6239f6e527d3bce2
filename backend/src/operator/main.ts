import { createContext } from '../createContext';
import { connect } from '../db/connect';
import { migrate } from '../db/migrate';
import { assertNotSample } from '../db/sampleMark';
import { createLog } from '../log';
import { runPlainly } from '../process';
import { providers } from '../providers';
import { readSettings, StartupError } from '../settings';
import { helpFor } from './command';
import { commands } from './commands';

await runPlainly(async () => {
  const [name = 'help', ...args] = process.argv.slice(2);
  const chosen = commands.get(name);
  if (name === 'help' || process.argv.some(arg => /^(-h|--help)$/.test(arg)))
    return console.log(helpFor(chosen ? [[name, chosen]] : commands));
  if (!chosen) {
    throw new StartupError(
      `There is no command "${name}"; choose one of ${[...commands.keys()].join(', ')}.`,
    );
  }
  const run = chosen.parse(args);

  const settings = readSettings(process.env);
  const log = createLog('silent');
  const { db } = await connect(settings, log);
  try {
    await assertNotSample(db);
    await migrate(settings.DATABASE_URL, log);
    const context = createContext(settings, providers(settings), db, log);
    console.log(await run({ ...context, command: name }));
  } finally {
    await db.destroy();
  }
});
