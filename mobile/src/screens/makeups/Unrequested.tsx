import { makeupDeadline, type makeupsApi, type Output } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { Menu, MenuRow, Section } from '../../components';
import { useFormats, useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';

/** The absences that have earned a makeup, each one tap from its request. */
export function Unrequested({ items }: Output<typeof makeupsApi.unrequested>) {
  const t = useText(makeupsText);
  const f = useFormats();
  const navigation = useNavigation();
  if (items.length === 0) return null;
  return (
    <Section title={t('unrequested')}>
      <Menu>
        {items.map(({ childId, missedSessionId, childName, title, date }) => (
          <MenuRow
            key={childId + missedSessionId}
            icon={Repeat}
            fill="yellow"
            title={`${childName} · ${f.day(date)}`}
            hint={t('askBy', { title, date: f.date(makeupDeadline(date)) })}
            onPress={() =>
              navigation.navigate('MakeupRequest', { childId, missedSessionId })
            }
          />
        ))}
      </Menu>
    </Section>
  );
}
