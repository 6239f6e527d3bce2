import { mark, save } from '../support/roster';
import { only, own } from './world';

const withNotice = input =>
  own(async ({ coach, session, child }) => {
    await save(coach, session, [mark(child, 'present')]);
    return input;
  });

const classNotice = async ({ coach, academyClass }) =>
  (
    await coach.post(`/classes/${academyClass.id}/notices`, {
      body: 'Bring indoor shoes',
    })
  ).body;

export const inboxAccess = {
  'GET /me/notice-settings': own(),
  'PATCH /me/notice-settings': own(() => ({ tuition: false, ownCopy: true })),
  'GET /branches/:id/class-audiences': only('coach', ({ branch }) => ({
    id: branch.id,
  })),
  'GET /branches/:id/class-notices': only('coach', async world => ({
    id: world.branch.id,
    cursor: (await classNotice(world)).id,
  })),
  'POST /classes/:id/notices': only('coach', ({ academyClass }) => ({
    id: academyClass.id,
    body: 'Bring indoor shoes',
    urgent: false,
  })),
  'GET /class-notices/:id': only('coach', classNotice),
  'DELETE /class-notices/:id': only('coach', classNotice),
  'GET /notices': withNotice({ cursor: '1000000' }),
  'GET /notices/unread': withNotice({}),
  'POST /notices/read': withNotice({ id: 1_000_000, andEarlier: true }),
};
