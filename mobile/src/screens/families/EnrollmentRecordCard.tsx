import { type EnrollmentRecord, isSeated, MARKS } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Counter, Icon, Row, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { directoryText } from '../../i18n/directory';
import { historyText } from '../../i18n/enrollmentHistory';
import { pricesText } from '../../i18n/prices';
import { termText } from '../../i18n/term';
import { tones } from '../../theme';
import { statusLooks } from '../attendance/statusLooks';
import { EndEnrollmentSheet } from '../enrollment/EndEnrollmentSheet';
import { EnrollmentFrame } from '../enrollment/EnrollmentFrame';
import { TermChanges } from '../term/TermChanges';
import { UndoEndingSheet } from './UndoEndingSheet';

interface Props {
  entry: EnrollmentRecord;
}

export function EnrollmentRecordCard({ entry }: Props) {
  const t = useText(historyText);
  const prices = useText(pricesText);
  const navigation = useNavigation();
  const term = useText(termText);
  const [sheet, setSheet] = useState<'end' | 'undo'>();
  const close = () => setSheet(undefined);
  const endLabel = entry.endMonth ? 'changeOrUndoEnd' : 'endTitle';
  const label = t(entry.status === 'active' ? endLabel : 'cancelTitle');
  return (
    <EnrollmentFrame entry={entry}>
      <Marks entry={entry} />
      <TermChanges byStaff entry={entry} />
      {isSeated(entry) && (
        <Button
          small
          kind="secondary"
          label={prices('standing')}
          name={`${prices('standing')}: ${entry.classTitle}`}
          onPress={() =>
            navigation.navigate('StandingLines', { enrollmentId: entry.id })
          }
        />
      )}
      {isSeated(entry) && !entry.movedTo?.planned && (
        <Button
          small
          kind="secondary"
          label={label}
          onPress={() => setSheet('end')}
        />
      )}
      {entry.endingUndoable && (
        <Button
          small
          kind="secondary"
          label={term('undoEnding')}
          onPress={() => setSheet('undo')}
        />
      )}
      {sheet === 'end' && (
        <EndEnrollmentSheet enrollmentId={entry.id} onClose={close} />
      )}
      {sheet === 'undo' && <UndoEndingSheet entry={entry} onClose={close} />}
    </EnrollmentFrame>
  );
}

function Marks({ entry }: Props) {
  const t = useText(directoryText);
  const attendance = useText(attendanceText);
  const f = useFormats();
  if (entry.recent.length === 0)
    return <Text variant="secondary">{t('noMarks')}</Text>;
  return (
    <>
      <Row align="stretch">
        {MARKS.map(mark => (
          <Counter
            key={mark}
            count={entry[mark]}
            label={attendance(mark)}
            tone={statusLooks[mark].tone}
          />
        ))}
      </Row>
      <Row wrap>
        {entry.recent.map(({ date, status }) => {
          const { icon, tone } = statusLooks[status];
          return (
            <Row
              key={date}
              accessible
              role="img"
              aria-label={`${f.day(date)}: ${attendance(status)}`}
              gap={2}
            >
              <Icon glyph={icon} size={14} color={tones[tone].text} />
              <Text variant="caption" color={tones[tone].text}>
                {f.shortDate(date)}
              </Text>
            </Row>
          );
        })}
      </Row>
    </>
  );
}
