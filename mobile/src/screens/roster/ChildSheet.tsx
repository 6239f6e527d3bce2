import type { RosterRow } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { Button, Callout, Card, Detail, Link, Sheet } from '../../components';
import { useDial } from '../../hooks/useDial';
import { useFormats, useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';
import { commonText } from '../../i18n/common';
import { sessionsText } from '../../i18n/sessions';
import { useNotComing } from '../absences/useNotComing';
import { NOT_COMING } from '../attendance/statusLooks';
import { CareNoteCard } from '../care/CareNoteCard';
import { ChildTrips } from './ChildTrips';

export function ChildSheet({
  row,
  sessionId,
  date,
  onClose,
}: {
  row: RosterRow;
  sessionId: string;
  date: string;
  onClose(): void;
}) {
  const t = useText(sessionsText);
  const common = useText(commonText);
  const absences = useText(absencesText);
  const notComing = useNotComing();
  const f = useFormats();
  const dial = useDial();
  const navigation = useNavigation();
  const { parentName, parentPhone } = row;
  if (!parentPhone)
    return <Sheet title={t('formerMember')} onClose={onClose} />;
  return (
    <Sheet title={row.name} onClose={onClose}>
      {row.absenceNotice && (
        <Callout
          tone="warning"
          icon={NOT_COMING.icon}
          text={`${notComing(row.absenceNotice)}\n${absences('toldAt', { time: f.moment(row.absenceNotice.at) })}`}
        />
      )}
      <CareNoteCard childId={row.childId} />
      <ChildTrips
        row={row}
        sessionId={sessionId}
        date={date}
        onLeave={onClose}
      />
      <Card>
        <Detail
          label={t('school')}
          value={[row.school, f.grade(row.grade)].filter(Boolean).join(' · ')}
        />
        <Detail label={t('parent')} value={parentName} />
        <Detail label={t('mobile')} value={parentPhone} />
      </Card>
      <Button
        main
        icon={Phone}
        label={common('call', { name: parentName })}
        onPress={() => dial(parentPhone).then(onClose)}
      />
      <Link
        label={absences(row.absenceNotice ? 'change' : 'enter')}
        onPress={() => {
          onClose();
          navigation.navigate('Away', {
            childId: row.childId,
            date: row.absenceNotice ? undefined : date,
          });
        }}
      />
    </Sheet>
  );
}
