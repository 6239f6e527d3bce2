import { addressableParams, addressOf, APP_PATH } from '@hoopbell/domain';
import type { NavigationState, PartialState } from '@react-navigation/native';
import { signedOutScreens } from '../../mobile/src/navigation/signedOutScreens';
import { LINKED, type StackView } from '../../mobile/src/ports/browser';

export type State = PartialState<NavigationState>;

/** An address that the browser was sent to, and the code in its fragment. */
export interface Link {
  address: string;
  code?: string;
}

const pathOf = ({ address }: Link) => address.replace(/\/*(\?.*)?$/, '');

export const screenOf = (link: Link, among: string[]) =>
  among.find(name => addressOf(name) === pathOf(link));

/** The stack that a link opens: its screen on top of the first one, so that Back has somewhere to go. */
export function linkedState(
  { screens, tabs, signedIn, expired }: StackView,
  link: Link = { address: APP_PATH },
): State {
  const first = { name: screens[0] as string };
  const query = new URL(link.address, location.origin).searchParams;
  const given = addressableParams(Object.fromEntries(query));
  if (link.code) given.push(['code', link.code]);
  const params = Object.fromEntries(given);

  const name = screenOf(link, screens.slice(1));
  if (name)
    return { routes: [first, { key: LINKED + link.address, name, params }] };

  const tab = screenOf(link, tabs);
  if (tab) {
    const plain = given.length === 0;
    const state = { routes: [plain ? { name: tab } : { name: tab, params }] };
    return { routes: [{ ...first, key: plain ? undefined : LINKED, state }] };
  }

  const starts = signedIn ? Object.keys(signedOutScreens) : ['Home', 'Admin'];
  if (
    expired ||
    pathOf(link) === APP_PATH ||
    (!link.code && screenOf(link, [first.name, ...starts]))
  )
    return { routes: [first] };
  return { routes: [first, { name: signedIn ? 'NoSuchPage' : 'SignIn' }] };
}
