import { addressOf } from '@hoopbell/domain';
import {
  createNavigationContainerRef,
  findFocusedRoute,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import type { Addresses } from '../../mobile/src/ports/browser';
import { type Link, linkedState, screenOf, type State } from './linkedState';

const TRAIL = 'hoopbell.trail';
const STACKS_KEPT = 30;

/** What a tab remembers through a reload, and keeps out of its addresses. */
interface Trail {
  owner?: string;
  /** The whole stack that stood at each address, with all its params. */
  stacks: [address: string, state: State][];
  /** A link that is still to be opened, once she has signed in. */
  wanted?: Link;
}

const here = () => location.pathname + location.search;

function addressIn(state: InitialState) {
  const route = findFocusedRoute(state);
  return addressOf(route?.name ?? '', route?.params);
}

/** A navigator's params are an order to open one of its tabs, which must not be carried out twice. */
const restorable = (state: NavigationState) =>
  ({
    ...state,
    preloadedRoutes: [],
    routes: state.routes.map(route =>
      route.state ? { ...route, params: undefined } : route,
    ),
  }) as unknown as State;

/** The router hears Back and Forward only once its first screen is drawn. Gives the way to repeat one that came sooner. */
function noteEarlySteps() {
  let missed: string | undefined;
  const note = () => (missed = here());
  window.addEventListener('popstate', note);
  return () => {
    window.removeEventListener('popstate', note);
    if (!missed) return;
    history.replaceState(history.state, '', missed);
    window.dispatchEvent(new PopStateEvent('popstate'));
  };
}

/** Joins the app's stack of screens to the address bar and the browser's history. */
export function browserAddresses(): Addresses {
  let trail: Trail = JSON.parse(
    sessionStorage.getItem(TRAIL) ?? '{"stacks":[]}',
  );
  let opened = false;

  // Out of the address bar at once, or the code would be bookmarked or passed on with the page.
  const code = new URLSearchParams(location.hash.slice(1)).get('code');
  history.replaceState(history.state, '', here());
  // A second link to the same screen differs only in its fragment, and so loads nothing.
  window.addEventListener('hashchange', () => location.reload());

  return view => {
    const sameOwner = trail.owner === view.owner;
    const stacks = new Map(sameOwner && !opened ? trail.stacks : []);
    const reloaded = code ? undefined : stacks.get(here());

    let { wanted } = trail;
    if (!opened && !reloaded)
      wanted = { address: here(), code: code ?? undefined };
    // After a crash or a sign-out, the app starts from its first screen.
    if (opened && (sameOwner || !(view.signedIn || view.expired)))
      wanted = undefined;
    const initialState = reloaded ?? linkedState(view, wanted);
    if (wanted && !view.signedIn && screenOf(wanted, view.screens))
      wanted = undefined;

    const repeatEarlyStep = opened ? undefined : noteEarlySteps();
    const ref = createNavigationContainerRef();
    function remember() {
      const state = ref.getRootState();
      if (!state) return;
      const address = addressIn(state);
      stacks.delete(address);
      stacks.set(address, restorable(state));
      // Until she moves on, the stored sign-in may yet turn out to have expired.
      if (view.signedIn && address !== wanted?.address) wanted = undefined;
      opened = true;
      trail = {
        owner: view.owner,
        stacks: [...stacks].slice(-STACKS_KEPT),
        wanted,
      };
      sessionStorage.setItem(TRAIL, JSON.stringify(trail));
    }

    return {
      ref,
      initialState,
      onReady() {
        remember();
        // The router starts to listen just after it says that it is ready.
        if (repeatEarlyStep) queueMicrotask(repeatEarlyStep);
      },
      onStateChange: remember,
      linking: {
        prefixes: [],
        getPathFromState: addressIn,
        getStateFromPath: address =>
          stacks.get(address) ?? linkedState(view, { address }),
      },
    };
  };
}
