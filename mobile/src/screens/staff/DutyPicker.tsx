import { DUTIES, type Duty, DUTY_NAMES, mayGrant } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Crown from 'lucide-react-native/icons/crown';
import KeyRound from 'lucide-react-native/icons/key-round';
import { ChoiceCard, IconBox, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useLanguage, useText } from '../../i18n';
import { staffText } from '../../i18n/staff';

export const dutyLooks = {
  attendant: { icon: Bus, fill: 'orange' },
  coach: { icon: ClipboardCheck, fill: 'green' },
  manager: { icon: KeyRound, fill: 'blue' },
  owner: { icon: Crown, fill: 'yellow' },
} as const;

export function useDutyName() {
  const language = useLanguage();
  return (duty: Duty) => DUTY_NAMES[duty][language];
}

/** The duties that the account may give, each with what it allows. */
export function DutyPicker({
  value,
  onChange,
}: {
  value: Duty;
  onChange(duty: Duty): void;
}) {
  const t = useText(staffText);
  const dutyName = useDutyName();
  const own = useAccount().duty;
  return (
    <Stack role="radiogroup" aria-label={t('duty')}>
      {DUTIES.filter(duty => mayGrant(own, duty)).map(duty => (
        <ChoiceCard
          key={duty}
          title={dutyName(duty)}
          hint={t(`may_${duty}`)}
          trailing={<IconBox {...dutyLooks[duty]} />}
          selected={duty === value}
          onPress={() => duty !== value && onChange(duty)}
        />
      ))}
    </Stack>
  );
}
