import {
  fleetApi,
  type Input,
  PAGE_SIZE,
  quarterName,
  quarterOf,
  type RecordedRun,
  shiftQuarter,
  shuttleWords,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  Chips,
  Counter,
  EmptyState,
  Footer,
  LiveText,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Screen,
  Text,
} from '../../components';
import { Arrows } from '../../components/Arrows';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useShareFile } from '../../hooks/useShareFile';
import { useFormats, useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { fleetText } from '../../i18n/fleet';
import type { ScreenProps } from '../../navigation/routes';

const RESULTS = [
  { result: 'complete', tone: 'success', fill: 'green', icon: Check },
  {
    result: 'unfinished',
    tone: 'warning',
    fill: 'yellow',
    icon: TriangleAlert,
  },
  { result: 'missing', tone: 'danger', fill: 'red', icon: X },
] as const;

function RecordedRuns({ runs }: { runs: RecordedRun[] }) {
  const t = useText(fleetText);
  const common = useText(commonText);
  const f = useFormats();
  const word = shuttleWords(useLanguage());
  const navigation = useNavigation();
  const [only, setOnly] = useState<RecordedRun['result']>();
  const [count, setCount] = useState(PAGE_SIZE);
  if (runs.length === 0)
    return (
      <EmptyState
        icon={ClipboardList}
        title={t('noRuns')}
        hint={t('noRunsHint')}
      />
    );

  const listed = runs.filter(run => !only || run.result === only).reverse();
  const hintOf = ({
    result,
    driver,
    attendant,
    boarded,
    gotOff,
  }: RecordedRun) =>
    [
      [
        word(result),
        boarded !== null && t('carried', { boarded, gotOff: gotOff ?? 0 }),
      ],
      [driver, attendant],
    ]
      .map(parts => parts.filter(Boolean).join(' · '))
      .join('\n')
      .trim();

  return (
    <>
      <Row gap={6} align="stretch">
        {RESULTS.map(({ result, tone }) => (
          <Counter
            key={result}
            tone={tone}
            label={word(result)}
            count={runs.filter(run => run.result === result).length}
            selected={only === result}
            onPress={() => setOnly(only === result ? undefined : result)}
          />
        ))}
      </Row>
      {listed.length > 0 && (
        <Menu>
          {listed.slice(0, count).map(run => {
            const title = `${f.day(run.date)} · ${word(run.direction)} ${run.classTime}`;
            const look = RESULTS.find(({ result }) => result === run.result);
            return (
              <MenuRow
                key={title}
                icon={look?.icon}
                fill={look?.fill}
                title={title}
                hint={hintOf(run)}
                onPress={() =>
                  navigation.navigate('Shuttle', { date: run.date })
                }
              />
            );
          })}
        </Menu>
      )}
      {listed.length > count && (
        <Button
          kind="secondary"
          label={common('showMore')}
          onPress={() => setCount(count + PAGE_SIZE)}
        />
      )}
      <Text variant="secondary">{word('source')}</Text>
    </>
  );
}

function FileButton(input: Input<typeof fleetApi.recordFile>) {
  const t = useText(fleetText);
  const share = useShareFile(fleetApi.recordFile);
  const pdf = input.format === 'pdf';
  return (
    <Button
      flex={1}
      main={pdf}
      kind={pdf ? 'primary' : 'secondary'}
      icon={pdf ? FileText : FileSpreadsheet}
      label={t(input.format)}
      busy={share.pending}
      onPress={() => share.run(input)}
    />
  );
}

export function VanRecordScreen({
  navigation,
  route,
}: ScreenProps<'VanRecord'>) {
  const t = useText(fleetText);
  const language = useLanguage();
  const current = quarterOf(useToday());
  const [quarter, setQuarter] = useState(current);
  const fleet = useRead(fleetApi.fleet, { id: useAdminBranchId() });
  const id = route.params?.vanId ?? fleet.data?.vans[0]?.id;
  const record = useRead(fleetApi.record, id ? { id, quarter } : null);

  return (
    <Screen
      title={shuttleWords(language)('record')}
      read={id ? record : fleet}
      footer={
        id && record.data?.items.length ? (
          <Footer>
            <Row gap={10} align="stretch">
              <FileButton id={id} quarter={quarter} format="xlsx" />
              <FileButton id={id} quarter={quarter} format="pdf" />
            </Row>
          </Footer>
        ) : null
      }
    >
      <Loaded read={fleet}>
        {({ vans }) =>
          vans.length === 0 ? (
            <EmptyState icon={Bus} title={t('noVans')} hint={t('noVansHint')} />
          ) : (
            <>
              <Chips
                label={t('van')}
                options={vans.map(van => ({ value: van.id, label: van.name }))}
                value={id}
                onChange={vanId => navigation.setParams({ vanId })}
              />
              <Arrows
                boxed
                previous={t('previousQuarter')}
                next={t('nextQuarter')}
                atEnd={quarter >= current}
                onStep={by => setQuarter(shiftQuarter(quarter, by))}
              >
                <LiveText variant="title">
                  {quarterName(quarter, language)}
                </LiveText>
              </Arrows>
              <Loaded read={record} skeleton={[54, 320]}>
                {({ items }) => <RecordedRuns runs={items} />}
              </Loaded>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
