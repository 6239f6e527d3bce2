import type { Channel } from '@hoopbell/domain';

export type SecurityRoutes = {
  Security: undefined;
  ChangePassword: undefined;
  ConfirmChannel: { channel: Channel; resendAt: number };
};
