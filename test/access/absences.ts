import { only } from './world';

const place = ({ session, child }) => ({
  id: session.id,
  childId: child.id,
  date: session.date,
});
const days = ({ child }) => ({
  id: child.id,
  firstDay: '2027-02-01',
  lastDay: '2027-02-14',
});
const withReason = input => world => ({ ...input(world), reason: 'A trip' });

export const absencesAccess = {
  'GET /children/:id/coming-sessions': only('view coach', ({ child }) => ({
    id: child.id,
  })),
  'PUT /sessions/:id/absence-notices/:childId': only(
    'view coach',
    withReason(place),
  ),
  'DELETE /sessions/:id/absence-notices/:childId': only('view coach', place),
  'PUT /children/:id/absence-notices': only('view coach', withReason(days)),
  'DELETE /children/:id/absence-notices': only('view coach', days),
};
