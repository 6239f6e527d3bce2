import { Problem } from '@hoopbell/domain';
import type { RequestHandler } from 'express';
import type { IncomingHttpHeaders } from 'node:http';

/** Whether a page of another origin made this request. No page can forge the headers that tell. */
export function isFromOtherSite(
  headers: IncomingHttpHeaders,
  publicUrl: string | undefined,
) {
  const { origin, host = '', 'sec-fetch-site': site } = headers;
  if (site) return site !== 'same-origin';
  if (!origin || origin === publicUrl) return false;
  // Behind a proxy that puts its upstream's address in Host, only PUBLIC_URL could tell our own
  // origin, which phones name too. A stranger's socket then opens, but has no token to sign in with.
  if (!publicUrl && headers['x-forwarded-for'] && !/\.[a-z]/i.test(host))
    return false;
  return origin.replace(/^https?:\/\//, '') !== host;
}

export const refuseOtherSites =
  (publicUrl: string | undefined): RequestHandler =>
  ({ method, headers }, _response, next) => {
    const reads = method === 'GET' || method === 'HEAD';
    if (!reads && isFromOtherSite(headers, publicUrl))
      throw new Problem('other_site');
    next();
  };
