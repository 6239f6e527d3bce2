import { seoulMonth } from '@hoopbell/domain';

/** A parent and child at a new branch with one class, and the calls that they make. */
export async function addFamily(
  academy,
  { academyClass: intake = {}, parent: person = {}, child: pupil = {} } = {},
) {
  const branch = await academy.addBranch();
  const parent = await academy.addParent(branch, person);
  const child = await academy.addChild(parent, pupil);
  const academyClass = await academy.addClass(branch, intake);
  const enroll = (
    startMonth = seoulMonth(academy.context.clock.now()),
    { id: classId } = academyClass,
  ) => parent.post('/enrollments', { childId: child.id, classId, startMonth });
  return {
    branch,
    parent,
    child,
    academyClass,
    enroll,

    /** Enrolls on auto-pay, which pays the first month. */
    async join(...where) {
      const { enrollment } = (await enroll(...where)).body;
      await parent.post(`/enrollments/${enrollment.id}/autopay`, {
        cardToken: 'test_ok',
      });
      return enrollment;
    },

    /** Moves the clock, and runs what has fallen due. */
    async reach(now) {
      await academy.setClock(now);
      await academy.runJobs();
      await parent.signIn();
    },

    /** An enrollment's status, invoices and subscription. */
    standing: async ({ id }) =>
      (
        await academy.sql`
          select status,
            array(select month || ' ' || status from invoices where enrollment_id = e.id order by month) as invoices,
            (select status from subscriptions where enrollment_id = e.id) as subscription
          from enrollments e where id = ${id}`
      )[0],
  };
}
