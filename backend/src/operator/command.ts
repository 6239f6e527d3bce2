import { parseInput, Problem } from '@hoopbell/domain';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import type { Context } from '../context';
import { StartupError } from '../settings';

export interface OperatorContext extends Context {
  /** The name of the command under way. */
  command: string;
}

interface Command {
  summary: string;
  /** Each option as it is typed, with its meaning. */
  usage: [string, string][];
  /** Checks the arguments, and gives the work to do, which tells what it did. */
  parse(args: string[]): (context: OperatorContext) => Promise<string>;
}

type Options = Record<string, z.ZodType>;

/** Node's strict mode would do this, but words its refusals for programmers. */
function readOptions(options: Options, args: string[]) {
  const kinds = new Map(
    Object.entries(options).map(([name, option]) => [
      name,
      { type: option.safeParse(true).success ? 'boolean' : 'string' } as const,
    ]),
  );
  const { values, tokens } = parseArgs({
    args,
    options: Object.fromEntries(kinds),
    strict: false,
    tokens: true,
  });
  for (const token of tokens) {
    if (token.kind === 'positional') {
      throw new StartupError(
        `"${token.value}" belongs to no option; put quotes around a value that has spaces.`,
      );
    }
    if (token.kind !== 'option') continue;
    const kind = kinds.get(token.name);
    if (!kind)
      throw new StartupError(`This command has no option ${token.rawName}.`);
    if (kind.type === 'string' && (token.value ?? '--').startsWith('--'))
      throw new StartupError(`${token.rawName} needs a value.`);
  }
  return values;
}

export const command = <O extends Options>(
  summary: string,
  options: O,
  run: (
    context: OperatorContext,
    input: z.output<z.ZodObject<O>>,
  ) => Promise<string>,
): Command => ({
  summary,
  usage: Object.entries(options).map(([name, option]) => [
    option.safeParse(undefined).success ? `[--${name}]` : `--${name}`,
    option.description ?? '',
  ]),
  parse(args) {
    try {
      const schema: z.ZodObject<O> = z.object(options);
      const input = parseInput(schema, readOptions(options, args));
      return context => run(context, input);
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      throw new StartupError(
        Object.entries(error.body('en').fields ?? {})
          .map(([name, message]) => `--${name}: ${message}`)
          .join('\n'),
      );
    }
  },
});

export const helpFor = (commands: Iterable<[string, Command]>) =>
  [
    'Usage: npm run operator -- <command> [--option value]...',
    "It uses the server's settings, and needs no server running.",
    ...[...commands].flatMap(([name, { summary, usage }]) => [
      '',
      `${name.padEnd(16)}${summary}`,
      ...usage.map(([option, meaning]) => `  ${option.padEnd(16)}${meaning}`),
    ]),
  ].join('\n');
