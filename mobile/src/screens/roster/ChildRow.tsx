import {
  canMark,
  editDraft,
  isIdleRider,
  MARKS,
  type RosterRow,
  showDraft,
  type Tap,
} from '@hoopbell/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Checkbox, Icon, Row, Text, Touch } from '../../components';
import { useFormats, useText } from '../../i18n';
import { adminText } from '../../i18n/admin';
import { attendanceText } from '../../i18n/attendance';
import { useAppSelector } from '../../store';
import { selectDraft } from '../../store/drafts';
import { colors, outline, size, space, textOn } from '../../theme';
import { statusLooks } from '../attendance/statusLooks';
import { useDraftUpdate } from './useRoster';

export const SHUTTLE_COLUMN = 56;
export const ROW_END = 6;

interface Props {
  stored: RosterRow;
  sessionId: string;
  date: string;
  today: string;
  locked: boolean;
  onOpen(row: RosterRow): void;
}

export const ChildRow = memo(
  ({ stored, sessionId, date, today, locked, onOpen }: Props) => {
    const t = useText(adminText);
    const attendance = useText(attendanceText);
    const f = useFormats();
    const update = useDraftUpdate(sessionId);
    const row = useAppSelector(
      state => showDraft([stored], selectDraft(state, sessionId))[0] ?? stored,
      shallowEqual,
    );
    const name = row.name || t('formerMember');
    const unsaved =
      row.status !== stored.status || row.shuttle !== stored.shuttle;
    const flag =
      row.status && isIdleRider(row)
        ? t('idleRider', { status: attendance(row.status) })
        : null;
    const tap = (value: Omit<Tap, 'childId'>) =>
      update(draft =>
        editDraft(draft, [stored], [{ childId: row.childId, ...value }]),
      );

    return (
      <Row gap={0} style={styles.row}>
        {unsaved && (
          <View
            accessible
            role="img"
            aria-label={t('unsaved')}
            style={styles.unsaved}
          />
        )}
        <Touch onPress={() => onOpen(row)} style={styles.name}>
          <Text bold>{name}</Text>
          {/* The flag lies over the details, so that no row moves from under a thumb. */}
          <View>
            <Text variant="secondary" style={flag !== null && styles.covered}>
              {row.makeup && (
                <Text variant="secondary" bold color="blue">
                  {attendance('makeup')} ·{' '}
                </Text>
              )}
              {row.unpaid && (
                <Text variant="secondary" bold color="warning">
                  {t('unpaid')} ·{' '}
                </Text>
              )}
              {[row.school, f.grade(row.grade).replace(' ', '\u00a0')]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            {flag !== null && (
              <Text
                variant="caption"
                color="warning"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.flag}
              >
                {flag}
              </Text>
            )}
          </View>
        </Touch>
        {MARKS.map(mark => {
          const chosen = row.status === mark;
          const { icon, fill } = statusLooks[mark];
          const disabled = locked || !canMark(mark, date, today);
          return (
            <Touch
              key={mark}
              role="radio"
              aria-label={t('markFor', { name, mark: attendance(mark) })}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => tap({ status: chosen ? null : mark })}
              style={[
                styles.mark,
                chosen && { backgroundColor: colors[fill] },
                disabled && styles.disabled,
              ]}
            >
              <Icon glyph={icon} color={chosen ? textOn(fill) : 'muted'} />
            </Touch>
          );
        })}
        <View style={styles.shuttle}>
          <Checkbox
            label={t('markFor', { name, mark: attendance('shuttle') })}
            checked={row.shuttle}
            disabled={locked}
            onChange={shuttle => tap({ shuttle })}
          />
        </View>
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  row: {
    paddingLeft: space.gutter,
    paddingRight: ROW_END,
    paddingVertical: 5,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  unsaved: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    width: 6,
    backgroundColor: colors.yellow,
  },
  name: { flex: 1, paddingRight: space.chip },
  covered: { opacity: 0 },
  flag: { position: 'absolute', top: 2, left: 0, right: -4 },
  mark: { ...outline, marginLeft: -size.border, alignItems: 'center' },
  disabled: { opacity: 0.25 },
  shuttle: { width: SHUTTLE_COLUMN },
});
