import { only, open, own } from './world';

const identified = ({ parent }) => ({
  identifier: parent.phone,
  password: parent.password,
  code: '000000',
  deviceKeys: ['not a key'],
});
const withToken = ({ parent }) => ({ refreshToken: parent.refreshToken });

export const authAccess = {
  'GET /health': open(),
  'GET /requests/:key': open(() => ({
    key: 'a-key',
    call: 'POST /enrollments',
  })),
  'GET /capabilities': open(),
  'POST /auth/login': open(identified),
  'POST /auth/refresh': open(withToken),
  'POST /auth/logout': open(withToken),
  'POST /auth/logout/late': open(() => ({ deviceKey: 'not a key' })),
  'POST /auth/recognition': open(identified),
  'POST /auth/code': open(identified),
  'POST /auth/code/verify': open(identified),
  'POST /auth/reset': open(identified),
  'POST /auth/reset/verify': open(identified),
  'GET /me': own(),
  'PATCH /me': own(() => ({ name: 'Lee Jiyoung' })),
  'PUT /me/language': own(() => ({ language: 'ko' })),
  'PUT /me/password': own(({ parent }) => ({
    currentPassword: parent.password,
    password: 'another long phrase',
  })),
  'POST /me/channels/:channel/code': own(() => ({ channel: 'sms' })),
  'POST /me/channels/:channel/confirm': own(() => ({
    channel: 'sms',
    code: '000000',
  })),
  'GET /me/devices': own(),
  'DELETE /me/devices': own(),
  'DELETE /me/devices/:id': only('payer', async ({ parent }) => ({
    id: (await parent.get('/me/devices')).body.items[0].id,
  })),
};
