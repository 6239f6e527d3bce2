import { classFields } from '../support/management';
import { guarded } from './world';

const ofBranch = (input = {}) =>
  guarded(({ branch }) => ({ id: branch.id, ...input }));

export const managementAccess = {
  'POST /branches/:id/classes': ofBranch(classFields()),
  'GET /branches/:id/details': ofBranch(),
  'PUT /branches/:id/details': ofBranch({
    phone: '02-555-0134',
    address: '12 Teheran-ro',
    bankName: 'Shinhan Bank',
    bankAccount: '110-123-456789',
    bankHolder: 'HoopBell',
  }),
};
