import {
  AUDIT_TOPICS,
  auditApi,
  type AuditEntry,
  seoulDay,
} from '@hoopbell/domain';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Search from 'lucide-react-native/icons/search';
import { usePagedRead } from '../../api/useRead';
import {
  EmptyState,
  Menu,
  PagedList,
  Screen,
  Section,
  Text,
  TextField,
} from '../../components';
import { useAdminBranchId, useWorkplace } from '../../hooks/useAccount';
import { useTypedSearch } from '../../hooks/useTypedSearch';
import { useFormats, useText } from '../../i18n';
import { auditText } from '../../i18n/audit';
import type { ScreenProps } from '../../navigation/routes';
import { AuditFilters } from './AuditFilters';
import { AuditRow } from './AuditRow';

const byDay = (entries: AuditEntry[]) =>
  [...new Set(entries.map(({ at }) => seoulDay(at)))].map(day => ({
    id: day,
    entries: entries.filter(({ at }) => seoulDay(at) === day),
  }));

export function AuditLogScreen({ navigation, route }: ScreenProps<'AuditLog'>) {
  const t = useText(auditText);
  const f = useFormats();
  const { actorId, lastDay } = route.params ?? {};
  // A typed address may name any word.
  const topic = AUDIT_TOPICS.find(each => each === route.params?.kind);
  const { q, field } = useTypedSearch();
  const log = usePagedRead(auditApi.list, {
    id: useAdminBranchId(),
    topic,
    actorId,
    lastDay,
    q,
  });
  const workplace = useWorkplace();
  const actor = actorId && (log.data?.[0]?.actorName ?? t('oneActor'));

  function clear() {
    field.onChangeText('');
    navigation.setParams({
      kind: undefined,
      actorId: undefined,
      lastDay: undefined,
    });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={actor ?? (workplace && f.branch(workplace.name))}
      read={log}
    >
      <TextField
        {...field}
        icon={Search}
        label={t('search')}
        error={log.error?.fields.q}
      />
      <AuditFilters
        kind={topic}
        lastDay={lastDay}
        onChange={navigation.setParams}
      />
      <PagedList
        read={{ ...log, data: log.data && byDay(log.data) }}
        empty={
          topic || actorId || lastDay || q ? (
            <EmptyState
              icon={Search}
              title={t('noMatch')}
              hint={t('noMatchHint')}
              action={{ label: t('clear'), onPress: clear }}
            />
          ) : (
            <EmptyState
              icon={History}
              title={t('empty')}
              hint={t('emptyHint')}
            />
          )
        }
      >
        {({ id: day, entries }) => (
          <Section title={f.fullDate(day)}>
            <Menu>
              {entries.map(entry => (
                <AuditRow key={entry.id} entry={entry} />
              ))}
            </Menu>
          </Section>
        )}
      </PagedList>
      <Text variant="secondary" center>
        {t('kept')}
      </Text>
    </Screen>
  );
}
