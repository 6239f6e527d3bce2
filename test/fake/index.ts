import {
  endpointName,
  isForStaff,
  languageOf,
  parseInput,
  Problem,
  SERVER_TIME_HEADER,
} from '@hoopbell/domain';
import axios from 'axios';
import { accountRoutes, authenticate } from './accounts';
import { attendanceRoutes } from './attendance';
import { autopayRoutes, billMonth } from './autopay';
import { withBlanks } from './blanks';
import { enrollmentRoutes, releaseUnpaidSeats } from './enrollment';
import { familiesRoutes } from './family';
import { makeupRoutes } from './makeups';
import { newsRoutes } from './news';
import { noticeRoutes } from './notices';
import { fakeSocket } from './socket';
import { createState, recordsIn } from './state';
import { tuitionRoutes } from './tuition';

/** Each is an endpoint and its handler. A handler may give more than is asked: the output schema trims it. */
export const fakeRoutes = [
  ...accountRoutes,
  ...attendanceRoutes,
  ...autopayRoutes,
  ...enrollmentRoutes,
  ...familiesRoutes,
  ...makeupRoutes,
  ...newsRoutes,
  ...noticeRoutes,
  ...tuitionRoutes,
];

function routeFor(request) {
  for (const [endpoint, handle] of fakeRoutes) {
    const pattern = endpointName(endpoint).replace(/:(\w+)/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(request);
    if (match) return { endpoint, handle, params: match.groups };
  }
  throw new Error(`The fake does not serve ${request}`);
}

/** The API and its socket in memory. It is set up, and its clock is set, just as `openAcademy`'s. */
export function fakeAcademy() {
  const state = createState();
  const requests = [];
  const faults = [];

  function serve(config, language) {
    const url = new URL(axios.getUri(config), 'http://fake');
    const { endpoint, handle, params } = routeFor(
      `${config.method.toUpperCase()} ${url.pathname}`,
    );
    requests.push(endpoint);
    const caller =
      endpoint.action === 'public'
        ? undefined
        : authenticate(
            state,
            config.headers.Authorization?.replace('Bearer ', ''),
          );
    if (isForStaff(endpoint.action) && !caller.adminBranchId)
      throw new Problem('forbidden');
    const input = parseInput(endpoint.input, {
      ...Object.fromEntries(url.searchParams),
      ...JSON.parse(config.data ?? '{}'),
      ...params,
    });
    const answer = handle({ ...state, caller, language }, input);
    return endpoint.output.parse(withBlanks(endpoint.output, answer));
  }

  async function adapter(config) {
    const language = languageOf(config.headers['Accept-Language']);
    const headers = { [SERVER_TIME_HEADER]: state.now().toISOString() };
    try {
      return { config, headers, status: 200, data: serve(config, language) };
    } catch (error) {
      const problem =
        error instanceof Problem ? error : new Problem('server_fault');
      if (problem !== error) faults.push(error);
      return {
        config,
        headers,
        status: problem.status,
        data: problem.body(language),
      };
    }
  }

  return {
    ...recordsIn(state),
    ports: { http: axios.create({ adapter }), openSocket: fakeSocket(state) },
    /** The endpoints called so far. */
    requests,
    /** What the fake could not answer. The app sees each as a 500, so tests check that there is none. */
    faults,
    setClock: state.setClock,
    runJobs() {
      billMonth(state);
      releaseUnpaidSeats(state);
    },
    codeFor: phone =>
      state.parents.find(parent => parent.phone === phone).reset?.code,
    dropSockets: () => state.sockets.forEach(socket => socket.drop()),
  };
}
