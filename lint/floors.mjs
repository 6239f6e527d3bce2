import { readdirSync } from 'node:fs';

// The server's floors: doors, flows, areas and the ground. A file imports only from
// floors below its own, and from areas listed before its own.

/** Each area, with the tables that only it may write. */
const AREAS = {
  auth: 'parents consents devices refresh_tokens codes operator_actions',
  branches: 'academy branches',
  invitations: 'invitations',
  staff: 'staff',
  bars: 'branch_bars chat_mutes restricted_numbers',
  families: 'families guardians children listed_children',
  imports: 'imports',
  care: 'care_notes',
  classes: 'classes sessions closures days_off',
  absences: 'absence_notices',
  shuttle:
    'vans stops rides ride_requests trips ride_skips runs run_events run_riders run_alerts',
  // Of a session, attendance writes only its method and whether it is done.
  attendance: 'attendance roster_events lost_days sessions',
  makeups: 'makeup_requests',
  classNotices: 'class_notices',
  enrollment: 'enrollments waitlist leaves change_requests',
  tuition:
    'invoices payments refunds adjustments credit_moves branch_pricing standing_lines corrections subscriptions lesson_credits past_fees discarded_cards',
  deposits: 'deposits statements statement_rows deposit_payments bank_layouts',
  news: 'chat_messages chat_reads chat_blocks chat_reports',
};

const GROUND = 'access,audit,db,files,limits,notices,ports,repeats,seats';
const DOORS = ['routes', 'pages', 'realtime', 'jobs', 'operator', 'middleware'];

const names = Object.keys(AREAS);
const tablesOf = area => AREAS[area].split(' ');

/** Matches a write to any area's table but those `allowed`, in Kysely or in SQL. */
function foreignWrites(allowed = []) {
  const tables = names
    .flatMap(tablesOf)
    .filter(table => !allowed.includes(table))
    .map(table => table.replaceAll('_', '_?'))
    .join('|');
  const selectors = [
    `CallExpression[callee.property.name=/^(insertInto|updateTable|deleteFrom)$/] > Literal[value=/^(${tables})\\b/i]`,
    `TemplateElement[value.raw=/\\b(insert into|update|delete from) (${tables})\\b/]`,
  ];
  return selectors.map(selector => ({
    selector,
    message: 'Only its own area writes this table.',
  }));
}

const floor = (folders, above, ownTables) => ({
  files: [`backend/src/${folders}/**`],
  imports: {
    regex: `^(\\.\\./)+(${above.join('|')})/`,
    message: 'Import only from a lower floor or an earlier area.',
  },
  syntax: foreignWrites(ownTables),
});

export const floors = [
  floor('{routes,pages,realtime,jobs}', ['operator']),
  floor('operator', ['routes'], ['operator_actions']),
  floor('flows', DOORS),
  ...names.map((area, at) =>
    floor(
      `services/${area}`,
      [...names.slice(at + 1), 'flows', ...DOORS],
      tablesOf(area),
    ),
  ),
  floor(`{${GROUND}}`, ['services', 'flows', ...DOORS]),
];

/** A folder of screens imports only from those listed before it. */
const SCREENS =
  `system auth security inbox care invitations bars branches absences attendance tuition deposits paperwork term enrollment waitlists march guardians
  audit recovery staff families
  classes children imports classNotices makeups news roster rides ridePlans fleet shuttle sessions reports signUp myPage home`.split(
    /\s+/,
  );

export const screenOrder = SCREENS.map((folder, at) => ({
  files: [`mobile/src/screens/${folder}/**`],
  imports: {
    regex: `^\\.\\./(?!(${['\\.\\.', ...SCREENS.slice(0, at)].join('|')})/)`,
    message: 'Import only from an earlier folder of screens.',
  },
}));

for (const [parent, listed] of [
  ['backend/src/services', names],
  ['mobile/src/screens', SCREENS],
]) {
  const unlisted = readdirSync(new URL(`../${parent}`, import.meta.url)).find(
    folder => !listed.includes(folder),
  );
  if (unlisted)
    throw new Error(`Give ${parent}/${unlisted} its place in lint/floors.mjs.`);
}
