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
