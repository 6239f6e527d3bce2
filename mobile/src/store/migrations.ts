import { createMigrate, type MigrationManifest } from 'redux-persist';
import type { AppState } from '.';

/** Each brings what a phone has stored, drafts and unsent messages included, up from the version before. */
const steps: Record<number, (stored: AppState) => AppState> = {
  2: ({ device, session, ...rest }) => ({
    ...rest,
    device: { ...device, keys: [], signOutsOwed: [] },
    session: {
      ...session,
      parent: session.parent && {
        ...session.parent,
        duty: session.parent.role === 'admin' ? 'manager' : null,
        // The branch's name comes with the next answer about the account.
        workplaces: session.parent.adminBranchId
          ? [{ id: session.parent.adminBranchId, name: '', duty: 'manager' }]
          : [],
        families: [{ id: session.parent.id, access: 'full' }],
      },
    },
  }),
};

export const STORE_VERSION = Math.max(...Object.keys(steps).map(Number));

export const migrate = createMigrate(steps as unknown as MigrationManifest);
