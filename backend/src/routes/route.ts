import {
  type Endpoint,
  languageOf,
  type Output,
  type Parsed,
  parseInput,
} from '@hoopbell/domain';
import type { Express, Request } from 'express';
import * as z from 'zod';
import { authenticate } from '../access/authenticate';
import { assertMayTry, authorize } from '../access/authorize';
import type {
  Caller,
  CallerContext,
  Context,
  RequestContext,
} from '../context';
import { repeatsOf } from '../repeats/answers';
import type { Journal } from '../repeats/journal';
import { within } from '../timeLimit';
import { keyedRequest } from './keyedRequest';
import { stayOf, withTokenInCookie } from './signInCookie';
import { receiveFile } from './upload';
import { writerFor } from './writer';

type ContextFor<E extends Endpoint> = E['action'] extends 'public'
  ? RequestContext
  : CallerContext;

interface Manner {
  status?: number;
  /** All that the service writes is inside one `once`, so no trip is spent on looking for an earlier try first. */
  findsOwnRepeats?: boolean;
}

export const created: Manner = { status: 201 };

/** Inside the app's 15 seconds, so that it hears "busy" rather than nothing. */
const ANSWER_WITHIN_MS = 14_000;

async function callerOf(
  { action }: Endpoint,
  context: Context,
  { headers }: Request,
) {
  if (action === 'public') return undefined;
  const caller = await authenticate(
    context,
    headers.authorization?.replace(/^Bearer /i, ''),
  );
  assertMayTry(caller, action);
  return caller;
}

/** Joins an endpoint to its service: check the caller, parse the input, check access, call, answer. */
export function route<E extends Endpoint>(
  endpoint: E,
  service: (context: ContextFor<E>, input: Parsed<E>) => Promise<Output<E>>,
  { status = 200, findsOwnRepeats }: Manner = {},
) {
  const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
  const write = writerFor(endpoint.output);
  let inputSchema: E['input'] | undefined;

  async function serve(server: Context, request: Request) {
    const keyed = keyedRequest(endpoint, request);
    const repeats = keyed && repeatsOf<Output<E>>(server, keyed);
    let caller: Caller | undefined;
    try {
      caller = await callerOf(endpoint, server, request);
    } catch (refusal) {
      // The write may itself have ended the sign-in, as deleting an account does.
      const earlier = await repeats?.answerToSender();
      if (!earlier) throw refusal;
      return earlier.result;
    }
    const sent: object = method === 'get' ? request.query : request.body;
    inputSchema ??= z.compile<E['input']>(endpoint.input);
    const input = parseInput(inputSchema, { ...sent, ...request.params });

    async function call(journal?: Journal) {
      const context: RequestContext & Partial<CallerContext> = {
        language: languageOf(request.headers['accept-language']),
        address: request.ip ?? '',
        brief: stayOf(request) === 'brief',
        journal,
        caller,
        scope: caller && (await authorize(server, caller, endpoint, input)),
        // Last, since V8 gives each object that adds to a leading spread a shape of its own.
        ...server,
      };
      return service(context as ContextFor<E>, input);
    }
    if (!repeats) return call();
    const journal = repeats.journalOf(caller?.id, input);
    return findsOwnRepeats ? call(journal) : repeats.serve(journal, call);
  }

  return {
    endpoint: endpoint as Endpoint,
    mount(app: Express, context: Context) {
      if (endpoint.upload)
        app[method](endpoint.path, async (request, response, next) => {
          // Megabytes are taken in only from someone who may send them.
          await callerOf(endpoint, context, request);
          receiveFile(request, response, next);
        });
      app[method](endpoint.path, async (request, response) => {
        const result = await within(ANSWER_WITHIN_MS, serve(context, request));
        if (result === undefined) response.status(204).end();
        else
          response
            .status(status)
            .setHeader('content-type', 'application/json; charset=utf-8')
            .end(write(withTokenInCookie(response, result)));
      });
    },
  };
}
