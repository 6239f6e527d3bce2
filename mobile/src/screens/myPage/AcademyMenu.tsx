import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { Menu, MenuRow, Section } from '../../components';
import { useDial } from '../../hooks/useDial';
import { useText } from '../../i18n';
import { legalText } from '../../i18n/legal';
import { myPageText } from '../../i18n/myPage';
import { useCurrentBranch } from '../branches/useCurrentBranch';

const DOCUMENTS = [
  ['terms', FileText],
  ['privacy', Lock],
] as const;

export function AcademyMenu() {
  const t = useText(myPageText);
  const legal = useText(legalText);
  const navigation = useNavigation();
  const dial = useDial();
  const branch = useCurrentBranch();
  const desk = branch?.phone;
  return (
    <Section title={t('academy')}>
      <Menu>
        <MenuRow
          icon={MapPin}
          title={t('branch')}
          hint={branch?.name}
          onPress={() => navigation.navigate('BranchPicker')}
        />
        {desk ? (
          <MenuRow
            icon={Phone}
            title={t('callBranch')}
            hint={desk}
            onPress={() => dial(desk)}
          />
        ) : null}
        {DOCUMENTS.map(([document, icon]) => (
          <MenuRow
            key={document}
            icon={icon}
            title={legal(document)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </Menu>
    </Section>
  );
}
