import {
  attendanceRate,
  classAndSlot,
  type Formats,
  monthsWithFigures,
  PAGE_SIZE,
  type ReportList,
  type ReportMonth,
} from '@hoopbell/domain';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Loaded,
  Row,
  Screen,
  Section,
  Stack,
  Stepper,
} from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { reportsText } from '../../i18n/reports';
import type { ScreenProps } from '../../navigation/routes';
import { NoClassFigures, SeatsBar } from '../../screens/reports/ClassFigures';
import { FigureLink } from '../../screens/reports/FigureLink';
import { ReportScopeChoice } from '../../screens/reports/ReportScopeChoice';
import { ReportTiles } from '../../screens/reports/ReportTiles';
import { TuitionChart } from '../../screens/reports/TuitionChart';
import {
  type ReportPart,
  type ReportView,
  useReport,
  useReportWords,
} from '../../screens/reports/useReport';
import { WorthACall } from '../../screens/reports/WorthACall';
import { space } from '../../theme';
import { HeaderSlot } from '../SplitScreen';
import { type Column, Table } from '../Table';

type Narrower = Parameters<ReportView['openList']>[1];

/** Makes a table's columns of figures, each of which opens its row's part of the list. */
function useFigureColumns<T>(
  { openList }: ReportView,
  nameOf: (row: T) => string,
  partOf: (row: T) => Narrower,
) {
  const word = useReportWords();
  return (
    list: ReportList,
    textOf: (row: T) => string | number,
    share = 1,
  ): Column<T> => ({
    heading: word(list),
    share,
    right: true,
    render: row => (
      <FigureLink
        plain
        of={`${nameOf(row)}, ${word(list)}`}
        text={String(textOf(row))}
        onPress={() => openList(list, partOf(row))}
      />
    ),
  });
}

function monthColumns<T extends ReportMonth>(
  figure: ReturnType<typeof useFigureColumns<T>>,
  rows: T[],
  { won }: Formats,
) {
  return [
    ...(['children', 'joined', 'left'] as const).map(list =>
      figure(list, row => row[list], 0.8),
    ),
    ...(['billed', 'collected', 'refunded', 'owed'] as const)
      .filter(list => list !== 'refunded' || rows.some(row => row.refunded > 0))
      .map(list => figure(list, row => won(row[list]), 1.45)),
  ];
}

function BranchTable({ view, report: { branches } }: ReportPart) {
  type Branch = (typeof branches)[number];
  const word = useReportWords();
  const f = useFormats();
  const figure = useFigureColumns<Branch>(
    view,
    row => row.name,
    row => ({ branchId: row.id }),
  );
  return (
    <Section title={word('byBranch')}>
      <Table
        label={word('byBranch')}
        rows={branches}
        keyOf={row => row.id}
        columns={[
          {
            heading: word('branch'),
            share: 1.3,
            look: 'strong',
            render: row => row.name,
          },
          figure('attendance', attendanceRate, 1.15),
          ...monthColumns(figure, branches, f),
        ]}
      />
    </Section>
  );
}

function MonthTable({ view, report }: ReportPart) {
  const word = useReportWords();
  const f = useFormats();
  const nameOf = (row: ReportMonth) => f.monthYear(row.month);
  const figure = useFigureColumns(view, nameOf, ({ month }) => ({ month }));
  const months = monthsWithFigures(report.months);
  if (months.length === 0) return null;
  return (
    <Section title={word('byMonth')}>
      <Table
        label={word('byMonth')}
        rows={months}
        keyOf={row => row.month}
        columns={[
          {
            heading: word('month'),
            share: 2.45,
            look: 'strong',
            render: nameOf,
          },
          ...monthColumns(figure, months, f),
        ]}
      />
    </Section>
  );
}

function ClassTable({ view, report: { classes } }: ReportPart) {
  type Row = (typeof classes)[number];
  const t = useText(reportsText);
  const word = useReportWords();
  const language = useLanguage();
  const [count, setCount] = useState(PAGE_SIZE);
  const nameOf = (row: Row) => classAndSlot(row, language);
  const figure = useFigureColumns(view, nameOf, row => ({
    branchId: row.branchId,
    classId: row.id,
  }));
  return (
    <Section title={word('byClass')}>
      {classes.length > 0 ? (
        <Table
          label={word('byClass')}
          rows={classes.slice(0, count)}
          keyOf={row => row.id}
          more={classes.length > count && (() => setCount(count + PAGE_SIZE))}
          columns={[
            {
              heading: word('class'),
              share: 2.4,
              look: 'strong',
              render: nameOf,
            },
            view.ofAll && {
              heading: word('branch'),
              render: row => row.branchName,
            },
            {
              heading: t('seatsFilled'),
              share: 2,
              render: row => <SeatsBar {...row} />,
            },
            {
              ...figure('seats', ({ seats, capacity }) =>
                t('seatsOf', { seats, capacity }),
              ),
              heading: word('capacity'),
            },
            figure('waiting', row => row.waiting),
            figure('attendance', attendanceRate),
          ]}
        />
      ) : (
        <NoClassFigures view={view} />
      )}
    </Section>
  );
}

export function ReportPage({ navigation, route }: ScreenProps<'BranchReport'>) {
  const t = useText(reportsText);
  const view = useReport(route.params);
  return (
    <Screen
      wide
      title={t('title')}
      read={view.read}
      actions={
        <>
          <ReportScopeChoice
            view={view}
            onChange={branchId => navigation.setParams({ branchId })}
          />
          <HeaderSlot>
            <Stepper
              unit="month"
              value={view.month}
              last={view.thisMonth}
              onChange={month => navigation.setParams({ month })}
            />
          </HeaderSlot>
          <Button
            small
            kind="secondary"
            icon={Download}
            label={t('excel')}
            name={t('export')}
            busy={view.file.pending}
            onPress={() => view.file.run(view.asked)}
          />
        </>
      }
    >
      <Loaded read={view.read} skeleton={[104, 320, 120]}>
        {report => (
          <Stack gap={space.gutter}>
            <ReportTiles view={view} report={report} />
            <Row gap={space.gap} align="stretch">
              <TuitionChart view={view} report={report} />
              <Stack style={styles.calls}>
                <WorthACall view={view} report={report} />
              </Stack>
            </Row>
            {view.ofAll && <BranchTable view={view} report={report} />}
            <MonthTable view={view} report={report} />
            <ClassTable view={view} report={report} />
          </Stack>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ calls: { width: '32%' } });
