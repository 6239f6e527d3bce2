import { expect, test } from 'vitest';
import { joinRoom } from '../support/chat';
import { addFamily } from '../support/family';
import { clientFor } from '../support/http';
import { addMessages } from '../support/messages';
import { sharedAcademy } from '../support/sharedAcademy';
import { newChild, newParent } from '../support/signUp';

const academy = await sharedAcademy();

async function branchWithPest() {
  const family = await addFamily(academy);
  const coach = await academy.addAdmin(family.branch);
  const at = `/branches/${family.branch.id}`;
  const listed = async list => (await coach.get(`${at}/${list}`)).body.items;

  async function signUp(phone) {
    const { body } = await clientFor(academy.url).post('/auth/signup', {
      parent: { ...newParent, phone },
      children: [newChild],
      branchId: family.branch.id,
    });
    return { ...body.parent, ...clientFor(academy.url, body.accessToken) };
  }
  return { ...family, coach, at, listed, signUp };
}

const changeNumber = async (account, phone) => {
  const { name, email, birthDate, password } = account;
  const edit = { name, email, birthDate, password, phone };
  expect((await account.put('/me', edit)).body.phone).toBe(phone);
};

test('a bar closes enrolling, the room and its notices, until it is lifted', async () => {
  const { branch, parent, coach, at, enroll, listed } = await branchWithPest();
  const [news] = await addMessages(academy, branch, coach, ['Closed Friday']);
  const [pest, admin] = await Promise.all(
    [parent, coach].map(account => joinRoom(academy.url, account, branch)),
  );
  await coach.put(`${at}/bars/${parent.id}`);
  await pest.hears('rooms');
  admin.send({ type: 'pin', id: news.id });
  await admin.hears('pinned');
  pest.send({ type: 'message', body: 'Let me in' });

  expect((await pest.hears('error')).code).toBe('barred');
  expect(pest.heard('pinned')).toEqual([]);
  expect((await parent.get(`${at}/messages`)).body.code).toBe('barred');
  expect((await parent.get('/home')).body.pin).toBeNull();
  expect((await parent.get('/notices')).body.items).toEqual([]);
  expect((await enroll('2027-02')).body.code).toBe('barred');
  expect(await listed('visitors')).toEqual([]);
  expect(await listed('bars')).toMatchObject([{ id: parent.id }]);

  await coach.delete(`${at}/bars/${parent.id}`);
  expect((await parent.get('/home')).body.pin.id).toBe(news.id);
  expect((await enroll('2027-02')).status).toBe(201);
});

test("neither the branch's staff nor an account it has never met can be barred", async () => {
  const { coach, at } = await branchWithPest();
  const stranger = await academy.addParent(await academy.addBranch());
  expect((await coach.put(`${at}/bars/${coach.id}`)).body.code).toBe(
    'staff_not_barred',
  );
  expect((await coach.put(`${at}/bars/${stranger.id}`)).status).toBe(404);
  expect((await coach.get(`${at}/members/${stranger.id}`)).status).toBe(404);
});

test.each(['mutes', 'bars'])(
  '%s survive deleting the account, as a hash that goes when they are lifted',
  async list => {
    const { parent, coach, at, listed, signUp } = await branchWithPest();
    const kept = ({ id }) =>
      academy.sql`select number_hash from restricted_numbers where parent_id = ${id}`;
    await coach.put(`${at}/${list}/${parent.id}`);
    await parent.post('/me/deletion', { password: parent.password });
    const left = [await listed(list), await kept(parent)];
    expect(left).toMatchObject([[{ deletedAt: expect.any(String) }], [{}]]);
    for (const personal of [parent.phone, parent.name])
      expect(JSON.stringify(left)).not.toContain(personal);

    const again = await signUp(parent.phone.replaceAll('-', ''));
    expect(await listed(list)).toMatchObject([{ id: again.id }]);
    expect((await again.get('/rooms')).body.items).toMatchObject(
      list === 'mutes' ? [{ muted: true }] : [],
    );
    await coach.delete(`${at}/${list}/${again.id}`);
    expect([...(await kept(parent)), ...(await kept(again))]).toEqual([]);
  },
);

test.each(['mutes', 'bars'])(
  "%s stay with a number that is given up, but not with a stranger's that was only typed in",
  async list => {
    const { parent, coach, at, listed, signUp } = await branchWithPest();
    const typed = prefix => parent.phone.replace('0009', prefix);
    await coach.put(`${at}/${list}/${parent.id}`);
    await changeNumber(parent, typed('0007'));
    await changeNumber(parent, typed('0006'));

    const again = await signUp(parent.phone);
    await signUp(typed('0007'));
    expect((await listed(list)).map(({ id }) => id).sort()).toEqual(
      [parent.id, again.id].sort(),
    );
  },
);
