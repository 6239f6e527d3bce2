import { addressOf } from '@hoopbell/domain';
import type { Context } from './context';

/**
 * A link to a screen. A `code` goes in the fragment, which browsers send to no server.
 * Without PUBLIC_URL the link is only a path: the app completes it with the address
 * at which it reaches this server, and a mail or text leaves it out.
 */
export function linkTo(
  { publicUrl = '' }: Pick<Context, 'publicUrl'>,
  screen: string,
  { code, ...params }: Record<string, string | undefined> = {},
) {
  const fragment = code ? `#code=${encodeURIComponent(code)}` : '';
  return publicUrl + addressOf(screen, params) + fragment;
}
