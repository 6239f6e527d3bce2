import {
  canMark,
  distinctName,
  editDraft,
  isIdleRider,
  MARKS,
  type RosterRow,
  seoulTime,
  showDraft,
  type Tap,
  tripFlag,
} from '@hoopbell/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Checkbox, Row, Text, Touch, useToast } from '../../components';
import { useFormats, useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';
import { attendanceText } from '../../i18n/attendance';
import { rosterSaveText } from '../../i18n/rosterSave';
import { runsText } from '../../i18n/runs';
import { sessionsText } from '../../i18n/sessions';
import { useAppSelector } from '../../store';
import { selectDraft } from '../../store/drafts';
import { colors, space } from '../../theme';
import { useNotComing } from '../absences/useNotComing';
import { CareFlags } from '../care/CareFlags';
import { MarkButton } from './MarkButton';
import { useDraftUpdate } from './useRoster';

export const SHUTTLE_COLUMN = 56;
export const ROW_END = 6;

interface Props {
  stored: RosterRow;
  sessionId: string;
  date: string;
  today: string;
  locked: boolean;
  /** "Grade 4" would not fit on the school's line. */
  narrow: boolean;
  onOpen(row: RosterRow): void;
}

export const ChildRow = memo(
  ({ stored, sessionId, date, today, locked, narrow, onOpen }: Props) => {
    const t = useText(sessionsText);
    const attendance = useText(attendanceText);
    const saveText = useText(rosterSaveText);
    const runs = useText(runsText);
    const absences = useText(absencesText);
    const notComing = useNotComing();
    const f = useFormats();
    const toast = useToast();
    const update = useDraftUpdate(sessionId);
    const row = useAppSelector(
      state => showDraft([stored], selectDraft(state, sessionId))[0] ?? stored,
      shallowEqual,
    );
    const name = distinctName(row) || t('formerMember');
    const grade = narrow ? f.shortGrade(row.grade) : f.grade(row.grade);
    const unsaved = !shallowEqual(row, stored);
    const ride = tripFlag(row);
    const idle =
      row.status && isIdleRider(row) && ride !== 'cameByVan'
        ? t('idleRider', { status: attendance(row.status) })
        : null;
    const excused =
      row.status === 'excused' && !row.makeup ? absences('noMakeup') : null;
    const flag = row.lateScanAt
      ? t('lateScanAt', { time: seoulTime(row.lateScanAt) })
      : (idle ?? (ride ? runs(`flag_${ride}`) : excused));

    function tap(value: Omit<Tap, 'childId'>) {
      const [shown] = showDraft(
        [stored],
        update(draft =>
          editDraft(draft, [stored], [{ childId: row.childId, ...value }]),
        ),
      );
      if (!shallowEqual(shown, { ...shown, ...value }))
        toast(saveText('takenBack', { name }));
      else if (value.status === 'excused' && row.absenceNotice && !row.makeup)
        toast(absences('excusedCosts', { name }), 'failure');
    }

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
        <Touch onPress={() => onOpen(stored)} style={styles.name}>
          <Text bold>{name}</Text>
          {/* The flag lies over the details, so that no row moves from under a thumb. */}
          <View>
            <Text variant="secondary" style={flag !== null && styles.covered}>
              {row.makeup && (
                <Text variant="secondary" bold color="blue">
                  {attendance('makeup')} ·{' '}
                </Text>
              )}

              {[row.school, grade.replace(' ', '\u00a0')]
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
          {row.absenceNotice && (
            <Text
              variant="secondary"
              bold
              color={row.status === 'present' ? 'muted' : 'warning'}
            >
              {notComing(row.absenceNotice)}
            </Text>
          )}
          <CareFlags healthOnly childId={row.childId} />
        </Touch>
        {MARKS.map(mark => (
          <MarkButton
            key={mark}
            mark={mark}
            name={name}
            chosen={row.status === mark}
            disabled={locked || !canMark(mark, date, today)}
            onPress={() => tap({ status: row.status === mark ? null : mark })}
          />
        ))}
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
  shuttle: { width: SHUTTLE_COLUMN },
});
