import {
  endpoints,
  FILE_PASSWORD_HEADER,
  uploadFields,
  isForStaff,
  problemSchema,
} from '@hoopbell/domain';
import * as z from 'zod';

function jsonSchema(schema, io) {
  const { $schema, ...rest } = z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    // A format says the same as its long pattern, and the limits of a JavaScript number say nothing.
    override({ jsonSchema: part }) {
      if (part.format) delete part.pattern;
      if (part.format) delete part.allOf;
      if (part.minimum === Number.MIN_SAFE_INTEGER) delete part.minimum;
      if (part.maximum === Number.MAX_SAFE_INTEGER) delete part.maximum;
      if (part.additionalProperties === false) delete part.additionalProperties;
    },
  });
  return rest;
}

const json = schema => ({ 'application/json': { schema } });

function operation({ method, path, action, summary, input, output, upload }) {
  const { properties = {}, required = [] } = jsonSchema(input, 'input');
  const place = name => {
    if (path.split('/').includes(`:${name}`)) return 'path';
    if (upload) return name in uploadFields ? 'body' : 'query';
    return method === 'GET' ? 'query' : 'body';
  };
  const fields = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place(name),
    required: required.includes(name),
    schema,
  }));
  const body = fields.filter(field => field.in === 'body');
  const header = {
    name: 'Idempotency-Key',
    in: 'header',
    schema: { type: 'string' },
  };
  return {
    summary: isForStaff(action) ? `Administrator: ${summary}` : summary,
    'x-action': action,
    security: action === 'public' ? [] : undefined,
    parameters: [
      ...fields.filter(field => field.in !== 'body'),
      ...(method === 'GET' ? [] : [header]),
      ...(upload ? [{ ...header, name: FILE_PASSWORD_HEADER }] : []),
    ],
    requestBody: body.length
      ? {
          content: upload
            ? { '*/*': {} }
            : json({
                type: 'object',
                properties: Object.fromEntries(
                  body.map(field => [field.name, field.schema]),
                ),
                required: required.filter(name => place(name) === 'body'),
              }),
        }
      : undefined,
    responses: {
      '2XX': {
        description: 'Done',
        content:
          output instanceof z.ZodVoid
            ? undefined
            : json(jsonSchema(output, 'output')),
      },
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

/** The OpenAPI document, with one path a line. */
export function openApi() {
  const paths = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[
      endpoint.method.toLowerCase()
    ] = operation(endpoint);
  }
  const head = {
    openapi: '3.1.0',
    info: { title: 'HoopBell', version: '1' },
    security: [{ accessToken: [] }],
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Problem: {
          description: 'Refused',
          content: json(jsonSchema(problemSchema, 'output')),
        },
      },
    },
  };
  const lines = object =>
    Object.entries(object)
      .map(([key, value]) => `"${key}": ${JSON.stringify(value)}`)
      .join(',\n');
  return `{\n${lines(head)},\n"paths": {\n${lines(paths)}\n}}\n`;
}
