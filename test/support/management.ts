/** A valid class, as the API takes it. It matches the one that `addClass` makes. */
export const classFields = (overrides = {}) => ({
  type: 'open',
  title: 'Tigers',
  weekday: 4,
  startTime: '16:00',
  durationMin: 60,
  gradeMin: 1,
  gradeMax: 12,
  gender: 'mixed',
  district: null,
  capacity: 40,
  monthlyFee: 160_000,
  ...overrides,
});
