import fastJson, { type Schema } from 'fast-json-stringify';
import * as z from 'zod';

/** Writes only the fields that a schema declares, so that a query cannot leak a column. */
export function writerFor(output: z.ZodType) {
  let write: ((result: unknown) => string) | undefined;
  // OpenAPI's `nullable` is written directly, where JSON Schema's `anyOf` would validate each value.
  const compile = () =>
    fastJson(
      z.toJSONSchema(output, {
        target: 'openapi-3.0',
        // Its way of stating these bounds is not valid JSON Schema.
        override({ jsonSchema }) {
          delete jsonSchema.exclusiveMinimum;
          delete jsonSchema.exclusiveMaximum;
        },
      }) as Schema,
    );
  // Given text, Node would go through it twice: for its length, and to send it.
  return (result: unknown) => Buffer.from((write ??= compile())(result));
}
