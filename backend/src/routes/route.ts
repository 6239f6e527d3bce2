import {
  type Endpoint,
  field,
  languageOf,
  type Output,
  type Parsed,
  parseInput,
  Problem,
} from '@hoopbell/domain';
import type { Express, Request, Response } from 'express';
import * as z from 'zod';
import type { CallerContext, Context, RequestContext } from '../context';
import { authenticate } from '../services/auth/authenticate';

type ContextFor<E extends Endpoint> = E['access'] extends 'public'
  ? RequestContext
  : CallerContext;

/** Writes a service's result as the answer. */
type Answer<T> = (response: Response, result: T) => void;

const ok: Answer<unknown> = (response, result) =>
  result === undefined ? response.status(204).end() : response.json(result);

export const created: Answer<unknown> = (response, result) =>
  response.status(201).json(result);

const keyHeader = z.object({ 'idempotency-key': field.line(200).optional() });

async function contextFor(
  endpoint: Endpoint,
  context: Context,
  request: Request,
) {
  const { headers } = request;
  const base: RequestContext = {
    ...context,
    language: languageOf(headers['accept-language']),
    address: request.ip ?? '',
    idempotencyKey: endpoint.idempotent
      ? parseInput(keyHeader, headers)['idempotency-key']
      : undefined,
  };
  if (endpoint.access === 'public') return base;
  const caller = await authenticate(
    context,
    headers.authorization?.replace(/^Bearer /i, ''),
  );
  if (endpoint.access === 'admin' && !caller.adminBranchId)
    throw new Problem('forbidden');
  return Object.assign(base, { caller });
}

/** Joins an endpoint to its service: check the caller, parse the input, call, answer. */
export function route<E extends Endpoint>(
  endpoint: E,
  service: (context: ContextFor<E>, input: Parsed<E>) => Promise<Output<E>>,
  answer: Answer<Output<E>> = ok,
) {
  const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
  return {
    endpoint: endpoint as Endpoint,
    mount(app: Express, context: Context) {
      app[method](endpoint.path, async (request, response) => {
        const requestContext = (await contextFor(
          endpoint,
          context,
          request,
        )) as ContextFor<E>;
        const sent: object = method === 'get' ? request.query : request.body;
        const input = parseInput<E['input']>(endpoint.input, {
          ...sent,
          ...request.params,
        });
        answer(response, await service(requestContext, input));
      });
    },
  };
}
