import { monthsWithFigures, type ReportMonth } from '@hoopbell/domain';
import Download from 'lucide-react-native/icons/download';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import {
  Button,
  IconButton,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Screen,
  Section,
  Stepper,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { reportsText } from '../../i18n/reports';
import type { ScreenProps } from '../../navigation/routes';
import { ClassFigures } from './ClassFigures';
import { ReportScopeChoice } from './ReportScopeChoice';
import { ReportTiles } from './ReportTiles';
import { TuitionChart } from './TuitionChart';
import { useReport, useReportWords } from './useReport';
import { WorthACall } from './WorthACall';

/** The chart's months in words, the latest first. */
function MonthFigures({
  months,
  onMonth,
}: {
  months: ReportMonth[];
  onMonth(month: string): void;
}) {
  const t = useText(reportsText);
  const f = useFormats();
  const [shown, setShown] = useState(false);
  const listed = monthsWithFigures(months);
  if (listed.length === 0) return null;
  return (
    <>
      <Button
        small
        kind="secondary"
        label={t(shown ? 'hideFigures' : 'showFigures')}
        onPress={() => setShown(!shown)}
      />
      {shown && (
        <Menu>
          {listed.map(({ month, billed, collected, owed, joined, left }) => (
            <MenuRow
              key={month}
              title={f.monthYear(month)}
              hint={[
                t('collectedOf', {
                  collected: f.won(collected),
                  billed: f.won(billed),
                }),
                owed > 0 && t('unpaid', { amount: f.won(owed) }),
                `${t('joined', { count: joined })} · ${t('left', { count: left })}`,
              ]
                .filter(Boolean)
                .join('\n')}
              onPress={() => onMonth(month)}
            />
          ))}
        </Menu>
      )}
    </>
  );
}

export function BranchReportScreen({
  navigation,
  route,
}: ScreenProps<'BranchReport'>) {
  const t = useText(reportsText);
  const word = useReportWords();
  const view = useReport(route.params);
  const scroller = useRef<ScrollView>(null);

  function showMonth(month: string) {
    navigation.setParams({ month });
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={view.branches.length < 2 && view.where}
      read={view.read}
      scroller={scroller}
      actions={
        <IconButton
          icon={Download}
          label={t('export')}
          disabled={view.file.pending}
          onPress={() => view.file.run(view.asked)}
        />
      }
    >
      {view.branches.length > 1 && (
        <Row>
          <ReportScopeChoice
            view={view}
            onChange={branchId => navigation.setParams({ branchId })}
          />
        </Row>
      )}
      <Stepper
        unit="month"
        value={view.month}
        last={view.thisMonth}
        onChange={showMonth}
      />
      <Loaded read={view.read} skeleton={[104, 104, 104, 200]}>
        {report => (
          <>
            <ReportTiles view={view} report={report} />
            <TuitionChart view={view} report={report} />
            <MonthFigures months={report.months} onMonth={showMonth} />
            <WorthACall view={view} report={report} />
            <Section title={word('byClass')}>
              <ClassFigures view={view} report={report} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
