import type { MakeupAtStake } from '@hoopbell/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import { ConfirmSheet, Menu, MenuRow, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { attendanceText } from '../../i18n/attendance';
import { rosterSaveText } from '../../i18n/rosterSave';

interface Props {
  makeups: MakeupAtStake[];
  onConfirm(): void;
  onClose(): void;
}

export function MakeupWarning({ makeups, ...sheet }: Props) {
  const t = useText(rosterSaveText);
  const attendance = useText(attendanceText);
  const f = useFormats();
  const describe = ({ approved, slot }: MakeupAtStake) =>
    slot
      ? `${attendance(approved ? 'makeup_approved' : 'makeup_pending')}\n${slot.title} · ${f.day(slot.date)} ${slot.startTime}`
      : t('noSlot');
  return (
    <ConfirmSheet
      title={t('makeupTitle', { count: makeups.length })}
      message={t('makeupHint')}
      confirmLabel={t('saveAndWithdraw')}
      {...sheet}
    >
      <Menu>
        {makeups.map(makeup => (
          <MenuRow
            key={makeup.id}
            icon={Repeat}
            fill="yellow"
            title={makeup.name}
            hint={describe(makeup)}
          />
        ))}
      </Menu>
      <Text color="muted">{t('makeupUndo')}</Text>
    </ConfirmSheet>
  );
}
