import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { Menu, MenuRow } from '../../components';
import { useAccount, useWorkplace } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { staffText } from '../../i18n/staff';
import { dutyLooks, useDutyName } from '../staff/DutyPicker';
import { WorkplaceSheet } from '../staff/Workplace';

/** For staff: where they are working, and the Home that Admin has taken the place of. */
export function WorkMenu({ isParent }: { isParent: boolean }) {
  const t = useText(staffText);
  const f = useFormats();
  const dutyName = useDutyName();
  const navigation = useNavigation();
  const { workplaces } = useAccount();
  const workplace = useWorkplace();
  const [switching, setSwitching] = useState(false);
  if (!workplace) return null;

  return (
    <>
      <Menu>
        {isParent && (
          <MenuRow
            icon={House}
            fill="orange"
            title={t('myFamily')}
            hint={t('myFamilyHint')}
            onPress={() => navigation.navigate('MyFamily')}
          />
        )}
        <MenuRow
          {...dutyLooks[workplace.duty]}
          title={dutyName(workplace.duty)}
          hint={f.branch(workplace.name)}
          onPress={workplaces.length > 1 ? () => setSwitching(true) : undefined}
        />
      </Menu>
      {switching && <WorkplaceSheet onClose={() => setSwitching(false)} />}
    </>
  );
}
