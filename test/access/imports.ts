import { unusedNumber } from '../support/guardians';
import { csvOf, deskOf } from '../support/imports';
import { only, perWorld } from './world';

const list = () => csvOf(`Listed,,,4,,${unusedNumber()},`);
const newFamily = () => ({
  name: 'Kim Sora',
  phone: unusedNumber(),
  consent: true,
  children: [{ name: 'Entered', grade: 4, birthDate: '2016-05-01' }],
});

const atBranch = (more = _world => ({})) =>
  only('manager', world => ({ id: world.branch.id, ...more(world) }));
const entered = async ({ coach, branch }) =>
  (await deskOf(coach, branch).enter(newFamily())).body;
const previewed = async ({ coach, branch }) => ({
  id: (await deskOf(coach, branch).preview(list())).id,
});
const openPreview = perWorld(previewed);
const ofClass = ({ academyClass }) => ({ classId: academyClass.id, q: '010' });

export const importsAccess = {
  'GET /branches/:id/children': atBranch(ofClass),
  'GET /branches/:id/children/counts': atBranch(ofClass),
  'GET /branches/:id/children/xlsx': atBranch(),
  'POST /branches/:id/family-invitations': only('manager', async world => {
    await entered(world);
    return { id: world.branch.id };
  }),
  'GET /branches/:id/number-holder': atBranch(({ parent }) => ({
    phone: parent.phone,
  })),
  'POST /branches/:id/families': atBranch(newFamily),
  'GET /children/:id/prices': only('manager', ({ child, academyClass }) => ({
    id: child.id,
    classId: academyClass.id,
  })),
  'PUT /families/:id/contact': only('manager', async world => ({
    id: (await entered(world)).id,
    name: 'Kim Bora',
    phone: unusedNumber(),
  })),
  'PUT /children/:id/entry': only('manager', async world => ({
    id: (await entered(world)).children[0].id,
    name: 'Corrected',
    birthDate: '2016-05-02',
    school: 'Hanbit',
    grade: 5,
  })),
  'DELETE /children/:id/entry': only('manager', async world => ({
    id: (await entered(world)).children[0].id,
  })),
  'POST /branches/:id/imports': atBranch(() => ({
    file: list().toString('base64'),
    billFrom: '2027-01',
  })),
  'GET /branches/:id/imports': atBranch(),
  'GET /branches/:id/imports/template': atBranch(),
  'GET /imports/:id': only('manager', openPreview),
  'GET /imports/:id/problems': only('manager', openPreview),
  'PATCH /imports/:id': only('manager', async world => ({
    ...(await openPreview(world)),
    row: { key: '0-2', name: 'Mended', birthDate: '160501', classes: 'Lions' },
    className: { name: 'Lions', classIds: [world.academyClass.id] },
  })),
  'POST /imports/:id/commit': only('manager', previewed),
  'POST /imports/:id/undo': only(
    'manager',
    perWorld(async ({ coach, branch }) => ({
      id: (await deskOf(coach, branch).take(list())).id,
    })),
  ),
};
