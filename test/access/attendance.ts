import { only } from './world';

const ofBranch = only('coach', ({ branch }) => ({
  id: branch.id,
  date: '2027-01-21',
}));
const ofSession = only('coach', ({ session }) => ({ id: session.id }));

export const attendanceAccess = {
  'GET /branches/:id/sessions': ofBranch,
  'GET /branches/:id/desk': ofBranch,
  'GET /branches/:id/shuttle': only('attendant', ofBranch.input),
  'GET /branches/:id/attendance': only('coach', ({ branch }) => ({
    id: branch.id,
    month: '2027-01',
  })),
  'GET /sessions/:id/save-outcome': only('coach', ({ session }) => ({
    id: session.id,
    key: 'first',
  })),
  'GET /sessions/:id/roster': ofSession,
  'GET /sessions/:id/history': ofSession,
  'PUT /sessions/:id/method': only('coach', ({ session }) => ({
    id: session.id,
    method: 'qr',
  })),
  'PATCH /sessions/:id/roster': only('coach', ({ session, child }) => ({
    id: session.id,
    changes: [
      {
        childId: child.id,
        status: { from: null, to: 'present' },
        shuttle: { from: false, to: true },
      },
    ],
  })),
  'POST /check-ins': only('view', async ({ coach, session, child }) => ({
    qrToken: (
      await coach.put(`/sessions/${session.id}/method`, { method: 'qr' })
    ).body.qrToken,
    childId: child.id,
  })),
  'GET /children/:id/attendance': only('view', ({ child }) => ({
    id: child.id,
    month: '2027-01',
  })),
};
