import { classFields } from '../support/management';
import { guarded } from './world';

export const managementAccess = {
  'POST /branches/:id/classes': guarded(({ branch }) =>
    classFields({ id: branch.id }),
  ),
};
