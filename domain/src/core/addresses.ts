/** Where the server serves the screens to browsers. The API owns the other paths. */
export const APP_PATH = '/app';

/**
 * All that an address may hold: ids, days and months, and a choice among fixed
 * words. Addresses end up in histories and proxies' logs, so the rest is left out.
 */
const ADDRESSABLE: [name: RegExp, value: RegExp][] = [
  [/^id$|Id$/, /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i],
  [
    /^(date|day|month)$|(Day|Month)$/,
    /^\d{4}-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?$/,
  ],
  [/^(tab|kind|direction|document|purpose|channel)$/, /^[a-z_]{1,30}$/i],
];

export const addressableParams = (params: object = {}) =>
  Object.entries(params).filter(
    (param): param is [string, string] =>
      typeof param[1] === 'string' &&
      ADDRESSABLE.some(
        ([name, value]) => name.test(param[0]) && value.test(param[1]),
      ),
  );

/** `PaymentStatus` with a month is at /app/payment-status?month=2027-03. */
export function addressOf(screen: string, params?: object) {
  const path = screen.replace(/\B[A-Z]/g, '-$&').toLowerCase();
  const query = addressableParams(params)
    .map(param => param.join('='))
    .join('&');
  return `${APP_PATH}/${path}${query && `?${query}`}`;
}
