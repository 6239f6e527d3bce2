import {
  type EnrollmentDetail,
  linesByRule,
  problemText,
  totalOf,
  withLeavingSum,
  wonOrNothing,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useFormats, useLanguage } from '../../i18n';

interface Terms {
  sessionsUsed?: number;
  academyAtFault?: boolean;
  /** Her own sum, in place of the rule's. */
  typed?: string;
}

/** What ending an enrollment now does to its money, with a manager's changes to the month under way. */
export function useLeavingEarly({
  leaving,
  leavingEarly,
  byStaff,
}: EnrollmentDetail) {
  const f = useFormats();
  const language = useLanguage();
  const [{ typed, ...terms }, setTerms] = useState<Terms>({});
  if (!leavingEarly) return { leaving };

  const { wholeMonths, underWay } = leavingEarly;
  const used = terms.sessionsUsed ?? underWay.sessions.used;
  const lines = linesByRule(
    { ...underWay, sessions: { ...underWay.sessions, used } },
    terms.academyAtFault,
  );
  const month = { underWay, lines };
  if (!byStaff) return { leaving, month };

  const most = underWay.owed + underWay.kept;
  const amount =
    typed === undefined ? totalOf(lines) : wonOrNothing.safeParse(typed).data;
  const fault =
    amount === undefined ? 'bad_amount' : amount > most && 'refund_too_large';
  return {
    leaving: fault
      ? undefined
      : withLeavingSum(wholeMonths, underWay, amount ?? 0),
    month,
    refund: { amount: amount ?? 0, ...terms },
    editor: {
      used,
      academyAtFault: Boolean(terms.academyAtFault),
      text: typed ?? f.won(totalOf(lines)),
      error: fault
        ? problemText(fault, language, { amount: f.won(most) })
        : undefined,
      /** A change to the rule's facts gives the rule's sum again. */
      change: (changed: Terms) => setTerms({ ...terms, ...changed }),
    },
  };
}
