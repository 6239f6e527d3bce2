import { guarded } from './world';

const ofBranch = guarded(({ branch }) => ({
  id: branch.id,
  date: '2027-01-21',
}));
const ofSession = guarded(({ session }) => ({ id: session.id }));

export const attendanceAccess = {
  'GET /branches/:id/sessions': ofBranch,
  'GET /branches/:id/desk': ofBranch,
  'GET /branches/:id/shuttle': ofBranch,
  'GET /sessions/:id/roster': ofSession,
  'GET /sessions/:id/history': ofSession,
  'PUT /sessions/:id/method': guarded(({ session }) => ({
    id: session.id,
    method: 'qr',
  })),
  'PATCH /sessions/:id/roster': guarded(({ session, child }) => ({
    id: session.id,
    changes: [
      {
        childId: child.id,
        status: { from: null, to: 'present' },
        shuttle: { from: false, to: true },
      },
    ],
  })),
  'POST /check-ins': guarded(async ({ coach, session, child }) => ({
    qrToken: (
      await coach.put(`/sessions/${session.id}/method`, { method: 'qr' })
    ).body.qrToken,
    childId: child.id,
  })),
  'GET /children/:id/attendance': guarded(({ child }) => ({
    id: child.id,
    month: '2027-01',
  })),
};
