import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './connect';

/** No real value starts with NUL, so these stand for the arguments while compiling. */
const standIn = (index: number) => `\0${index}`;

/**
 * For hot reads, where building the SQL costs more than running it. `build` runs
 * once for each set of arguments given, and may only test them for being given
 * or use them as values.
 */
export function compiledOnce<A extends (string | undefined)[], Row>(
  build: (db: Db, ...args: A) => Compilable<Row>,
) {
  const shapes = new Map<string, CompiledQuery<Row>>();
  return async (db: Db, ...args: A) => {
    const standIns: unknown[] = args.map((arg, index) => arg && standIn(index));
    const shape = standIns.join();
    const query = shapes.get(shape) ?? build(db, ...(standIns as A)).compile();
    shapes.set(shape, query);
    const parameters = query.parameters.map(value =>
      standIns.includes(value) ? args[standIns.indexOf(value)] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
