import type { ReportRow } from '@hoopbell/domain';
import Download from 'lucide-react-native/icons/download';
import Users from 'lucide-react-native/icons/users';
import {
  Button,
  EmptyState,
  HeroCard,
  IconButton,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { reportsText } from '../../i18n/reports';
import type { ScreenProps } from '../../navigation/routes';
import { useReportList, useReportWords } from './useReport';

export function EmptyReportList() {
  const t = useText(reportsText);
  return <EmptyState icon={Users} title={t('nobody')} hint={t('nobodyHint')} />;
}

export function ReportListScreen({ route }: ScreenProps<'ReportList'>) {
  const t = useText(reportsText);
  const common = useText(commonText);
  const word = useReportWords();
  const list = useReportList(route.params);
  const { rows, facts } = list;
  // The fact that the list is named after stands at the right, and the rest under the name.
  const lead = facts.find(fact => fact.name === route.params.kind);

  const linesOf = (row: ReportRow) =>
    [
      [list.ofAll && row.branchName, ...row.classes.map(each => each.title)],
      facts
        .filter(fact => fact !== lead && fact.value(row) !== 0)
        .map(fact =>
          facts.length > 1
            ? `${word(fact.name)} ${fact.text(row)}`
            : fact.text(row),
        ),
    ].map(parts => parts.filter(Boolean).join(' · '));

  return (
    <Screen
      title={list.title}
      read={rows}
      actions={
        Boolean(rows.data?.length) && (
          <IconButton
            icon={Download}
            label={t('export')}
            disabled={list.exporting}
            onPress={list.exportList}
          />
        )
      }
    >
      {list.figure !== undefined && (
        <HeroCard label={list.when} title={list.figure} detail={list.where} />
      )}
      <Loaded read={rows} skeleton={[64, 64, 64, 64]}>
        {items =>
          items.length > 0 ? (
            <Menu>
              {items.map(row => (
                <MenuRow
                  key={row.id}
                  title={list.nameOf(row)}
                  hint={linesOf(row).join('\n').trim()}
                  trailing={lead && <Text bold>{lead.text(row)}</Text>}
                  onPress={list.openerOf(row)}
                />
              ))}
            </Menu>
          ) : (
            <EmptyReportList />
          )
        }
      </Loaded>
      {rows.hasNextPage && (
        <Button
          kind="secondary"
          label={common('showMore')}
          busy={rows.isFetchingNextPage}
          onPress={rows.fetchNextPage}
        />
      )}
    </Screen>
  );
}
