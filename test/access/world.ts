/** One family with something of everything, and the two strangers who must not reach any of it. */
export async function buildWorld(academy, roster?) {
  const {
    branch,
    coach,
    offer,
    session,
    children: [child],
  } = roster ?? (await academy.addRoster(['Privatechild']));
  const { parent, enrollment } = child;
  const enrolled = async title => {
    const { id: classId } = await academy.addClass(branch, {
      title,
      weekday: 6,
    });
    return (
      await parent.post('/enrollments', {
        childId: child.id,
        classId,
        startMonth: '2027-01',
      })
    ).body;
  };
  const pending = await enrolled('Falcons');
  const paid = await enrolled('Wolves');
  const { payment } = (
    await parent.post(`/invoices/${paid.invoice.id}/pay`, {
      cardToken: 'test_ok',
    })
  ).body;
  const elsewhere = await academy.addBranch({ name: 'Mapo' });
  return {
    academy,
    branch,
    coach,
    offer,
    session,
    child,
    parent,
    enrollment,
    payment,
    pendingEnrollment: pending.enrollment,
    invoice: pending.invoice,
    otherFamily: await academy.addParent(elsewhere),
    otherAdmin: await academy.addAdmin(elsewhere),
  };
}

/** Open to anyone. */
export const open = (input = () => ({})) => ({ kind: 'open', input });

/** Any signed-in account may call it, and reaches only its own records. */
export const own = (input = () => ({})) => ({ kind: 'own', input });

/** Names a record of the world's family or branch, so both strangers are refused. */
export const guarded = input => ({ kind: 'guarded', input });

const asText = value =>
  typeof value === 'string'
    ? value.toWellFormed()
    : String(JSON.stringify(value));

/** Calls an endpoint as a client, with the path's parameters taken from the input. */
export function callAs(client, { method, path }, input) {
  const rest = { ...input };
  const url = path.replace(/:(\w+)/g, (_, name) => {
    delete rest[name];
    return encodeURIComponent(asText(input[name]));
  });
  return method === 'GET'
    ? client.get(
        `${url}?${new URLSearchParams(
          Object.entries(rest)
            .filter(([, value]) => value !== undefined)
            .map(([name, value]) => [name, asText(value)]),
        )}`,
      )
    : client[method.toLowerCase()](url, rest);
}
