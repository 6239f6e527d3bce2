import {
  classesCell,
  classLabel,
  type deskApi,
  FIELD_NAMES,
  formats,
  found,
  groupBy,
  invitationMessage,
  LIST_FIELDS,
  listWords,
  type Parsed,
  Problem,
  seoulDay,
  type Typed,
} from '@hoopbell/domain';
import { audit } from '../../audit/audit';
import type { CallerContext } from '../../context';
import { lock } from '../../db/locks';
import { transaction } from '../../db/transaction';
import { writeSpreadsheet } from '../../files/spreadsheets';
import { issueInvitations } from '../../services/invitations/records';
import { branchChildren, currentClasses } from './list';

export async function exportChildren(
  context: CallerContext,
  filter: Parsed<typeof deskApi.childrenFile>,
) {
  const { db, clock, language } = context;
  const today = seoulDay(clock.now());
  const word = listWords(language);
  const children = await branchChildren(context, filter);
  const classes = await currentClasses(db, filter.id, today);
  const labels = new Map(
    classes.map(each => [each.id, classLabel(each, classes, language)]),
  );
  await audit(context, db, {
    action: 'children.exported',
    branchId: filter.id,
    after: { count: children.length },
  });

  const rows = children.map(child => {
    const typed: Typed = {
      ...child,
      grade: formats[language].grade(child.grade),
      classes: classesCell(child.classIds.flatMap(id => labels.get(id) ?? [])),
      guardian: child.guardianName,
      birthDate: child.birthDate ?? '',
      gender: child.gender ? word(child.gender) : '',
    };
    return [...LIST_FIELDS.map(field => typed[field]), word(child.joinState)];
  });
  const headers = [
    ...LIST_FIELDS.map(field => FIELD_NAMES[field][language]),
    word('app'),
  ];
  return writeSpreadsheet(context, `hoopbell-children-${today}`, [
    { name: word('children'), rows: [headers, ...rows] },
  ]);
}

export async function exportInvitations(
  context: CallerContext,
  { serverUrl = '', ...filter }: Parsed<typeof deskApi.invitationsFile>,
) {
  const { clock, language } = context;
  const word = listWords(language);
  const linking = {
    ...context,
    publicUrl: context.publicUrl ?? serverUrl.replace(/\/$/, ''),
  };
  const branchId = filter.id;

  const rows = await transaction(context.db, async trx => {
    const waiting = async () =>
      groupBy(
        (await branchChildren({ db: trx, clock }, filter)).filter(
          child => child.joinState !== 'joined',
        ),
        child => child.familyId,
      );
    await lock(trx, { branches: branchId });
    await lock(trx, { families: [...(await waiting()).keys()] });
    const families = [...(await waiting()).values()].map(([child]) =>
      found(child),
    );
    if (families.length === 0) throw new Problem('nobody_to_invite');
    const made = await issueInvitations(
      linking,
      trx,
      families.map(({ familyId, phone }) => ({
        familyId,
        phone,
        branchId,
        access: 'full',
      })),
    );
    await audit(context, trx, {
      action: 'invitations.exported',
      branchId,
      after: { count: made.length },
    });
    return made.map((invitation, at) => [
      invitation.phone,
      families[at]?.guardianName,
      invitationMessage(invitation, language),
    ]);
  });

  const headers = [
    word('recipient'),
    FIELD_NAMES.guardian[language],
    word('message'),
  ];
  const file = await writeSpreadsheet(
    context,
    `hoopbell-invitations-${seoulDay(clock.now())}`,
    [{ name: word('invitations'), rows: [headers, ...rows] }],
  );
  return { ...file, families: rows.length };
}
