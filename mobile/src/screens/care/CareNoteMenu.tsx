import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Menu, MenuRow, Section } from '../../components';
import { useText } from '../../i18n';
import { careText } from '../../i18n/care';

export function CareNoteMenu({
  pupils,
}: {
  pupils: { id: string; name: string }[];
}) {
  const t = useText(careText);
  const navigation = useNavigation();
  if (pupils.length === 0) return null;
  return (
    <Section title={t('notes')}>
      <Menu>
        {pupils.map(({ id: childId, name }) => (
          <MenuRow
            key={childId}
            icon={HeartPulse}
            fill="red"
            title={t('noteOf', { name })}
            hint={t('menuHint')}
            onPress={() => navigation.navigate('CareNote', { childId })}
          />
        ))}
      </Menu>
    </Section>
  );
}
