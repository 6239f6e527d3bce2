import type { ReportFact, ReportRow } from '@hoopbell/domain';
import Download from 'lucide-react-native/icons/download';
import { Button, Loaded } from '../../components';
import { useText } from '../../i18n';
import { reportsText } from '../../i18n/reports';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyReportList } from '../../screens/reports/ReportListScreen';
import { useReportList, useReportWords } from '../../screens/reports/useReport';
import { SplitScreen } from '../SplitScreen';
import { type Column, nextPageOf, Table } from '../Table';

export function ReportListPage({ route }: ScreenProps<'ReportList'>) {
  const t = useText(reportsText);
  const word = useReportWords();
  const list = useReportList(route.params);
  const { rows } = list;
  const ofFact = ({ name, numeric, text }: ReportFact): Column<ReportRow> => ({
    heading: word(name),
    share: name === 'why' ? 2.4 : 1,
    width: numeric ? 88 : undefined,
    right: numeric,
    look: name === route.params.kind ? 'strong' : undefined,
    render: text,
  });
  return (
    <SplitScreen
      title={[list.title, list.figure].filter(Boolean).join(' · ')}
      subtitle={`${list.when} · ${list.where}`}
      read={rows}
      actions={
        Boolean(rows.data?.length) && (
          <Button
            small
            kind="secondary"
            icon={Download}
            label={t('excel')}
            name={t('export')}
            busy={list.exporting}
            onPress={list.exportList}
          />
        )
      }
    >
      <Loaded read={rows} skeleton={[320]}>
        {items =>
          items.length > 0 ? (
            <Table
              label={list.title}
              rows={items}
              keyOf={row => row.id}
              openerOf={list.openerOf}
              more={nextPageOf(rows)}
              columns={[
                { heading: word('child'), look: 'strong', render: list.nameOf },
                {
                  heading: word('class'),
                  share: 1.4,
                  render: row =>
                    [
                      list.ofAll && row.branchName,
                      ...row.classes.map(each => each.title),
                    ]
                      .filter(Boolean)
                      .join(' · '),
                },
                { heading: word('guardian'), render: row => row.guardianName },
                {
                  heading: word('phone'),
                  width: 124,
                  look: 'quiet',
                  render: row => row.phone,
                },
                ...list.facts.map(ofFact),
              ]}
            />
          ) : (
            <EmptyReportList />
          )
        }
      </Loaded>
    </SplitScreen>
  );
}
