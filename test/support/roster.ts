export const mark = (child, to, from = null) => ({
  childId: child.id,
  status: { from, to },
});
export const ride = (child, to = true) => ({
  childId: child.id,
  shuttle: { from: !to, to },
});

export const save = (coach, session, changes, key?) =>
  coach.patch(
    `/sessions/${session.id}/roster`,
    { changes },
    key ? { 'idempotency-key': key } : {},
  );

/** The stored roster, as "present+shuttle", "absent" or "unmarked" by name. */
export async function storedMarks(coach, session) {
  const { items } = (await coach.get(`/sessions/${session.id}/roster`)).body;
  return Object.fromEntries(
    items.map(row => [
      row.name,
      `${row.status ?? 'unmarked'}${row.shuttle ? '+shuttle' : ''}`,
    ]),
  );
}

export const showCode = async (coach, session) =>
  (await coach.put(`/sessions/${session.id}/method`, { method: 'qr' })).body
    .qrToken;

export const scan = (child, qrToken) =>
  child.parent.post('/check-ins', { qrToken, childId: child.id });
