import { MARKS, type Roster, type RosterRow } from '@hoopbell/domain';
import Users from 'lucide-react-native/icons/users';
import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Callout,
  EmptyState,
  LongList,
  Row,
  Stack,
  Text,
} from '../../components';
import { useMay } from '../../hooks/useAccount';
import { useFirstRows } from '../../hooks/useFirstRows';
import { useNarrow } from '../../hooks/useNarrow';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { rosterSaveText } from '../../i18n/rosterSave';
import { sessionsText } from '../../i18n/sessions';
import { useAppSelector } from '../../store';
import { colors, size, space } from '../../theme';
import { CareNotes } from '../care/CareNotes';
import { CancelSession } from '../classes/CancelSession';
import { WriteToClass } from '../classNotices/WriteToClass';
import { ChildRow, ROW_END, SHUTTLE_COLUMN } from './ChildRow';
import { ChildSheet } from './ChildSheet';
import { LateScans } from './LateScans';
import { MethodPicker } from './MethodPicker';
import { Shortcuts } from './Shortcuts';
import { type RosterFilter, Totals } from './Totals';

/** The rows that a phone shows under the controls. */
const SCREENFUL = 9;

function ColumnHeads() {
  const t = useText(sessionsText);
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

interface Props {
  roster: Roster;
  onOpen(row: RosterRow): void;
}

const ControlsAndRows = memo(({ roster, onOpen }: Props) => {
  const { session, items } = roster;
  const t = useText(sessionsText);
  const today = useToday();
  const narrow = useNarrow();
  const mayCancel = useMay('classes.manage');
  const saveText = useText(rosterSaveText);
  const [filter, setFilter] = useState<RosterFilter>();
  const cancelled = session.status === 'cancelled';
  const rows = filter
    ? items.filter(row => filter.childIds.has(row.childId))
    : items;
  const { drawn, whole } = useFirstRows(rows, SCREENFUL);
  const draftWaits = useAppSelector(
    state => cancelled && session.id in state.drafts.bySession,
  );

  const classActions = (
    <Stack gap={space.chip} style={styles.below}>
      {items.length > 0 && <WriteToClass classId={session.classId} />}
      {mayCancel && items.every(row => row.status !== 'present') && (
        <CancelSession session={session} />
      )}
    </Stack>
  );
  if (items.length === 0)
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <EmptyState
          icon={Users}
          title={t('noChildren')}
          hint={t('noChildrenHint')}
        />
        {classActions}
      </ScrollView>
    );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[1]}>
      <Stack gap={space.chip} style={styles.controls}>
        {cancelled ? (
          <Callout
            tone="warning"
            text={[
              t('cancelledNote'),
              session.cancelReason,
              draftWaits && saveText('keptWhileCancelled'),
            ]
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
            <Shortcuts session={session} rows={rows} today={today} />
            <LateScans sessionId={session.id} rows={items} />
          </>
        )}
      </Stack>
      <View>
        <ColumnHeads />
      </View>
      <LongList>
        {drawn.map(row => (
          <ChildRow
            key={row.childId}
            stored={row}
            sessionId={session.id}
            date={session.date}
            today={today}
            locked={cancelled}
            narrow={narrow}
            onOpen={onOpen}
          />
        ))}
      </LongList>
      {rows.length === 0 && (
        <Text color="muted" center style={styles.controls}>
          {t('noMatch')}
        </Text>
      )}
      {whole && classActions}
    </ScrollView>
  );
});

export function RosterTable({ roster }: Pick<Props, 'roster'>) {
  const [opened, setOpened] = useState<RosterRow>();
  return (
    <CareNotes date={roster.session.date}>
      <ControlsAndRows roster={roster} onOpen={setOpened} />
      {opened && (
        <ChildSheet
          row={opened}
          sessionId={roster.session.id}
          date={roster.session.date}
          onClose={() => setOpened(undefined)}
        />
      )}
    </CareNotes>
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
