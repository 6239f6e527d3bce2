import {
  type CatalogClass,
  type Child,
  deskApi,
  detailsNeeded,
  enrollmentApi,
  isSeated,
  monthOf,
  seatsIn,
  startMonths,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useWhyNot } from '../enrollment/useWhyNot';
import { useFamilyRecord } from './useFamilyRecord';

/** A detail that is missing rules no class out: it is asked for on enrolling. */
const asIfFitting = (wanted: CatalogClass, child: Child): CatalogClass => {
  const needed = detailsNeeded(child, wanted);
  return {
    ...wanted,
    gender: needed.includes('gender') ? 'mixed' : wanted.gender,
    type: needed.includes('district') ? 'open' : wanted.type,
  };
};

/** Enrolls a family's children at the desk, and leads on to recording what they pay. */
export function useDeskEnroll(familyId: string, firstChildId?: string) {
  const today = useToday();
  const family = useFamilyRecord(familyId);
  const catalog = useRead(enrollmentApi.classes, { id: useAdminBranchId() });
  const [childId, chooseChild] = useState(firstChildId);
  const [classId, chooseClass] = useState<string>();
  const [picked, chooseMonth] = useState(monthOf(today));
  const [asking, setAsking] = useState(false);
  const [collecting, collect] = useState<string>();

  const months = startMonths(today);
  const month = months.includes(picked) ? picked : monthOf(today);
  const children = family.data?.children ?? [];
  const child = children.find(each => each.id === childId) ?? children[0];
  const classes = catalog.data?.items ?? [];
  const whyNot = useWhyNot(child, { atDesk: true });

  const seats = (child?.enrollments ?? [])
    .filter(isSeated)
    .flatMap(seat =>
      classes
        .filter(each => each.id === seat.classId)
        .map(each => ({ ...each, ...seat })),
    );
  const offers = classes
    .filter(each => seats.every(seat => seat.classId !== each.id))
    .map(each => ({
      ...each,
      seatsLeft: seatsIn(each, month),
      refusal:
        child &&
        whyNot(asIfFitting(each, child), month, { barred: false, seats }),
    }));
  const chosen = offers.find(each => each.id === classId && !each.refusal);
  const prices = useRead(
    deskApi.prices,
    child && chosen ? { id: child.id, classId: chosen.id } : null,
  );
  const price = prices.data?.items.find(each => each.month === month);

  const enrolling = useWrite(enrollmentApi.enroll, {
    onSuccess({ enrollment, invoice }) {
      chooseClass(undefined);
      if (enrollment.status === 'pending') collect(invoice.id);
    },
  });
  function enroll() {
    setAsking(false);
    if (!child || !chosen || !price) return;
    const { monthlyFee } = chosen;
    enrolling.run({
      childId: child.id,
      classId: chosen.id,
      startMonth: month,
      shown: { monthlyFee, amount: price.toPay },
    });
  }
  const needed = child && chosen ? detailsNeeded(child, chosen) : [];

  return {
    family,
    catalog,
    children,
    child,
    chooseChild,
    months,
    month,
    chooseMonth,
    offers,
    chosen,
    chooseClass,
    price,
    error: enrolling.error ?? prices.error,
    pending: enrolling.pending || Boolean(chosen && !price && !prices.error),
    submit() {
      if (!price) void prices.refetch();
      else if (needed.length > 0) setAsking(true);
      else enroll();
    },
    /** Set while the chosen class's rule waits for details of the child. */
    question:
      asking && child && chosen
        ? {
            child,
            classTitle: chosen.title,
            needed,
            onAnswered: enroll,
            onClose: () => setAsking(false),
          }
        : undefined,
    /** The invoice whose payment is being recorded. */
    collecting,
    collect,
  };
}

export type DeskEnroll = ReturnType<typeof useDeskEnroll>;
