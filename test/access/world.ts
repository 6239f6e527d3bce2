/** One family with something of everything, and the two strangers who must not reach any of it. */
export async function buildWorld(academy, roster?) {
  const {
    branch,
    coach,
    academyClass,
    session,
    children: [child],
  } = roster ?? (await academy.addRoster(['Privatechild']));
  const { parent, enrollment } = child;
  const enrolled = async (title, startTime) => {
    const { id: classId } = await academy.addClass(branch, {
      title,
      weekday: 6,
      startTime,
    });
    return (
      await parent.post('/enrollments', {
        childId: child.id,
        classId,
        startMonth: '2027-01',
      })
    ).body;
  };
  const pending = await enrolled('Falcons', '08:00');
  const paid = await enrolled('Wolves', '09:00');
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
    academyClass,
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

/** Lets in only those named, as in 'full manager'. The words are explained in cast.ts. */
export const only = (who, input) => ({ kind: 'guarded', who, input });

/** For a record that a world can have only one of, and that several inputs need. */
export function perWorld(make) {
  const made = new WeakMap();
  return world => made.get(world) ?? made.set(world, make(world)).get(world);
}

// An owner joins every branch of the academy, so a world gets one only when asked.
const ownerOf = perWorld(({ academy, branch }) =>
  academy.addAdmin(branch, { duty: 'owner' }),
);

/** Someone whom a line lets in. The world's `coach` has the duty of a manager. */
export function rightfulCaller(world, { who = 'full' }) {
  if (/full|view|payer/.test(who)) return world.parent;
  return who === 'owner' ? ownerOf(world) : world.coach;
}

const asText = value =>
  typeof value === 'string'
    ? value.toWellFormed()
    : String(JSON.stringify(value));

const queryOf = fields =>
  new URLSearchParams(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, asText(value)]),
  );

/** Calls an endpoint as a client, with the path's parameters taken from the input. */
export function callAs(client, { method, path, upload = false }, input) {
  const rest = { ...input };
  const url = path.replace(/:(\w+)/g, (_, name) => {
    delete rest[name];
    return encodeURIComponent(asText(input[name]));
  });
  if (upload) {
    const { file, ...fields } = rest;
    return client.post(
      `${url}?${queryOf(fields)}`,
      Buffer.from(asText(file), 'base64'),
    );
  }
  return method === 'GET'
    ? client.get(`${url}?${queryOf(rest)}`)
    : client[method.toLowerCase()](url, rest);
}

/** The input as the server has it after `callAs`: text from the address, and JSON from the body. */
export function asReceived({ method, path }, input) {
  const inPath = Array.from(path.matchAll(/:(\w+)/g), ([, name]) => [
    name,
    asText(input[name]),
  ]);
  return {
    ...(method === 'GET'
      ? Object.fromEntries(queryOf(input))
      : JSON.parse(JSON.stringify(input))),
    ...Object.fromEntries(inPath),
  };
}
