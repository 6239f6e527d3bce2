import type { Channel } from '@hoopbell/domain';
import type { CodeRequest } from '../auth/useCodeRequest';

export type SecurityRoutes = {
  Security: undefined;
  ChangePassword: undefined;
  ConfirmChannel: { channel: Channel; request: CodeRequest };
};
