import {
  attendanceRate,
  type BranchReport,
  classAndSlot,
  factsOfList,
  isOfToday,
  may,
  monthOf,
  type NoticeLink,
  type ReportList,
  type ReportRow,
  reportsApi,
  reportWords,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { usePagedRead, useRead } from '../../api/useRead';
import { useAccount, useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useShareFile } from '../../hooks/useShareFile';
import { useFormats, useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { reportsText } from '../../i18n/reports';
import { sessionsText } from '../../i18n/sessions';
import { useOpenLink } from '../inbox/useOpenLink';
import type { ReportScope, ReportsRoutes } from './routes';

export const useReportWords = () => reportWords(useLanguage());

/** A report's figures, and the ways to the lists behind them. */
export function useReport(scope: ReportScope = {}) {
  const t = useText(reportsText);
  const f = useFormats();
  const navigation = useNavigation();
  const workplaceId = useAdminBranchId();
  const thisMonth = monthOf(useToday());
  const branches = useAccount().workplaces.filter(({ duty }) =>
    may(duty, 'reports.read'),
  );
  const { branchId, month = thisMonth } = scope;
  const ofAll = !branchId && branches.length > 1;
  const asked = {
    id: branchId ?? workplaceId,
    of: ofAll ? 'all' : 'branch',
    month,
  } as const;
  const branch = branches.find(({ id }) => id === asked.id);
  const file = useShareFile(reportsApi.file);
  return {
    read: useRead(reportsApi.report, asked),
    asked,
    month,
    thisMonth,
    branches,
    ofAll,
    where: ofAll ? t('allBranches') : branch && f.branch(branch.name),
    file,
    openList: (
      kind: ReportList,
      narrower?: Omit<ReportsRoutes['ReportList'], 'kind'>,
    ) =>
      navigation.navigate('ReportList', { kind, month, branchId, ...narrower }),
  };
}
export type ReportView = ReturnType<typeof useReport>;

/** What each part of a loaded report is given. */
export interface ReportPart {
  view: ReportView;
  report: BranchReport;
}

/** Names a row's child, and opens its invoice, line or family at whichever branch that is. */
export function useReportRows() {
  const t = useText(sessionsText);
  const openLink = useOpenLink();
  return {
    nameOf: (row: ReportRow) => row.name || t('formerMember'),
    /** Nothing is left to open of an erased child, but for an invoice. */
    openerOf({
      invoiceId,
      familyId,
      branchId,
      position,
      classes: [first],
    }: ReportRow) {
      const to = (link: NoticeLink) => () => openLink(link, branchId);
      if (invoiceId) return to({ to: 'paymentStatus', invoiceId });
      if (position && first) return to({ to: 'waitlist', classId: first.id });
      return familyId ? to({ to: 'family', parentId: familyId }) : undefined;
    },
  };
}

/** The list behind one figure, with that figure. */
export function useReportList({
  kind: list,
  classId,
  ...scope
}: ReportsRoutes['ReportList']) {
  const t = useText(reportsText);
  const common = useText(commonText);
  const f = useFormats();
  const language = useLanguage();
  const { read, asked, month, where, ofAll, file } = useReport(scope);
  const input = { ...asked, list, classId };
  const academyClass = read.data?.classes.find(({ id }) => id === classId);

  function figureOf(figures: BranchReport) {
    switch (list) {
      case 'billed':
      case 'collected':
      case 'refunded':
      case 'owed':
        return f.won(figures[list]);
      case 'attendance':
        return attendanceRate(figures);
      case 'seats':
        return t('seatsOf', {
          seats: figures.seats,
          capacity: figures.capacity,
        });
      default:
        return t('heads', { count: figures[list] });
    }
  }

  return {
    ...useReportRows(),
    title: useReportWords()(list),
    figure: read.data && figureOf({ ...read.data, ...academyClass }),
    when: isOfToday(list) ? common('today') : f.monthYear(month),
    where: [where, academyClass && classAndSlot(academyClass, language)]
      .filter(Boolean)
      .join(' · '),
    ofAll,
    facts: factsOfList(list, language),
    rows: usePagedRead(reportsApi.rows, input),
    exporting: file.pending,
    exportList: () => file.run(input),
  };
}
