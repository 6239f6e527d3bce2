import {
  EMPTY_DRAFT,
  MARKS,
  type Roster,
  type RosterRow,
} from '@hoopbell/domain';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Callout, EmptyState, Row, Stack, Text } from '../../components';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { attendanceText } from '../../i18n/attendance';
import { colors, size, space } from '../../theme';
import { CancelSession } from '../management/CancelSession';
import { ChildRow, ROW_END, SHUTTLE_COLUMN } from './ChildRow';
import { ChildSheet } from './ChildSheet';
import { MethodPicker } from './MethodPicker';
import { Shortcuts } from './Shortcuts';
import { type RosterFilter, Totals } from './Totals';
import { useDraftUpdate } from './useRoster';

function ColumnHeads() {
  const t = useText(adminText);
  const attendance = useText(attendanceText);
  const look = {
    variant: 'caption',
    color: 'white',
    allowFontScaling: false,
  } as const;
  return (
    <Row aria-hidden gap={0} style={styles.heads}>
      <Stack grow>
        <Text {...look}>{t('child')}</Text>
      </Stack>
      {MARKS.map(mark => (
        <Text key={mark} {...look} center style={styles.markHead}>
          {attendance(mark)}
        </Text>
      ))}
      <Text {...look} center style={styles.shuttleHead}>
        {attendance('shuttle')}
      </Text>
    </Row>
  );
}

export function RosterTable({ roster }: { roster: Roster }) {
  const { session, items } = roster;
  const t = useText(adminText);
  const today = useToday();
  const update = useDraftUpdate(session.id);
  const [filter, setFilter] = useState<RosterFilter>();
  const [opened, setOpened] = useState<RosterRow>();
  const cancelled = session.status === 'cancelled';
  const rows = filter
    ? items.filter(row => filter.childIds.has(row.childId))
    : items;

  // A cancelled session takes nothing, so its draft could never be saved.
  useEffect(() => {
    if (cancelled) update(() => EMPTY_DRAFT);
  }, [cancelled, update]);

  const cancelling = items.every(row => row.status !== 'present') && (
    <View style={styles.below}>
      <CancelSession session={session} />
    </View>
  );
  if (items.length === 0)
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState
          icon={Users}
          title={t('noChildren')}
          hint={t('noChildrenHint')}
        />
        {cancelling}
      </ScrollView>
    );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[1]}>
      <Stack gap={space.chip} style={styles.controls}>
        {cancelled ? (
          <Callout
            tone="warning"
            text={[t('cancelledNote'), session.cancelReason]
              .filter(Boolean)
              .join('\n')}
          />
        ) : (
          <>
            <MethodPicker session={session} today={today} />
            <Totals roster={roster} filter={filter} onFilter={setFilter} />
            {session.date > today && (
              <Callout tone="info" text={t('laterDay')} />
            )}
            <Shortcuts roster={roster} today={today} />
          </>
        )}
      </Stack>
      <View>
        <ColumnHeads />
      </View>
      {rows.map(row => (
        <ChildRow
          key={row.childId}
          stored={row}
          sessionId={session.id}
          date={session.date}
          today={today}
          locked={cancelled}
          onOpen={setOpened}
        />
      ))}
      {rows.length === 0 && (
        <Text color="muted" center style={styles.controls}>
          {t('noMatch')}
        </Text>
      )}
      {cancelling}
      {opened && (
        <ChildSheet row={opened} onClose={() => setOpened(undefined)} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.gutter, paddingVertical: space.gap },
  // Clear of the home bar when no save bar stands under the list.
  below: { padding: space.gutter, paddingBottom: size.control },
  heads: {
    backgroundColor: colors.ink,
    minHeight: 28,
    paddingLeft: space.gutter,
    paddingRight: ROW_END,
  },
  markHead: { width: size.touch - 1, fontSize: 10 },
  shuttleHead: { width: SHUTTLE_COLUMN, fontSize: 10 },
});
