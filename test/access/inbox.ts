import { mark, save } from '../support/roster';
import { own } from './world';

const withNotice = input =>
  own(async ({ coach, session, child }) => {
    await save(coach, session, [mark(child, 'present')]);
    return input;
  });

export const inboxAccess = {
  'GET /notices': withNotice({ cursor: '1000000' }),
  'GET /notices/unread': withNotice({}),
  'POST /notices/read': withNotice({ id: 1_000_000, andEarlier: true }),
};
