/** What local billing does with each card. Any other valid number is charged. */
export const CARDS = [
  { number: '4242 4242 4242 4242', token: 'test_ok', outcome: 'Pays' },
  { number: '4000 0000 0000 0002', token: 'test_decline', outcome: 'Declined' },
  {
    number: '4000 0000 0000 0341',
    token: 'test_decline_renewal',
    outcome: 'Pays once, then declined',
  },
  {
    number: '4000 0000 0000 0119',
    token: 'test_lost_reply',
    outcome: 'Pays, but the reply is lost',
  },
] as const;

const digitsOf = (text: string) => text.normalize('NFKC').replace(/\D/g, '');

/** Of any other card, a token tells only the last four digits. */
export const tokenFor = (number: string) =>
  CARDS.find(card => digitsOf(card.number) === digitsOf(number))?.token ??
  `card_${digitsOf(number).slice(-4)}`;

export const cardLabel = (token: string) =>
  `•••• ${(CARDS.find(card => card.token === token)?.number ?? token).slice(-4)}`;

export type CardEntry = Record<'number' | 'expiry' | 'cvc', string>;

/** Sets out what is typed or pasted as it stands on a card. */
export const shapeEntry = {
  number: (text: string) =>
    digitsOf(text)
      .slice(0, 19)
      .replace(/\d{4}(?=\d)/g, '$& '),
  expiry: (text: string) =>
    digitsOf(text.replace(/^([2-9]|1(?=\D))/, '0$1'))
      .replace(/^(\d\d)20(\d\d)/, '$1$2')
      .replace(/^(\d\d)(20\d|\d\d?).*/, '$1/$2'),
  cvc: (text: string) => digitsOf(text).slice(0, 4),
};

function passesLuhn(digits: string) {
  const sum = [...digits]
    .reverse()
    .map((digit, index) => Number(digit) * (1 + (index % 2)))
    .reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return digits.length >= 14 && sum % 10 === 0;
}

function expiryFault(expiry: string, thisMonth: string) {
  const parts = /^(0[1-9]|1[0-2])\/(\d\d)$/.exec(expiry);
  if (!parts) return 'badExpiry';
  return `20${parts[2]}-${parts[1]}` < thisMonth ? 'expired' : null;
}

export const cardFaults = (
  { number, expiry, cvc }: CardEntry,
  thisMonth: string,
) =>
  ({
    number: passesLuhn(digitsOf(number)) ? null : 'badNumber',
    expiry: expiryFault(expiry, thisMonth),
    cvc: cvc.length >= 3 ? null : 'badCvc',
  }) as const;
