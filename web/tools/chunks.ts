/**
 * The app's code in the order in which it is needed. Each chunk takes the modules that it
 * names and all that they import, except what an earlier chunk holds. Left to itself, the
 * bundler would make hundreds of files, each a round trip.
 */
const CHUNKS = {
  home: /\/mobile\/src\/navigation\/AccountStack\./,
  admin: /\/mobile\/src\/screens\/sessions\/(Sessions|Attendant)Screen\./,
  signUp: /\/mobile\/src\/screens\/signUp\//,
  schemas: /\/mobile\/src\/api\/keptReads\./,
  tabs: /\/mobile\/src\/(navigation\/|screens\/\w+\/(News|MyPage)Screen\.)/,
  screens: /\/mobile\/src\/screens\//,
};

/** These are needed at once too. Apart, they are compiled side by side with the app's own start. */
const LIBRARIES =
  /\/node_modules\/(react-dom|react-native-web|react-hook-form|zod|axios|i18next|libphonenumber-js|@tanstack)\//;

export const codeSplitting = {
  groups: [
    { name: 'libraries', tags: ['$initial' as const], test: LIBRARIES },
    { name: 'start', tags: ['$initial' as const] },
    ...Object.entries(CHUNKS).map(([name, test]) => ({ name, test })),
  ].map((group, order, all) => ({ ...group, priority: all.length - order })),
};
