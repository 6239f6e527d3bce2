import {
  ACCESS_NAMES,
  type Child,
  enrollmentApi,
  isSeated,
  MAX_CHILDREN,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import Users from 'lucide-react-native/icons/users';
import { usePagedRead } from '../../api/useRead';
import { Menu, MenuRow } from '../../components';
import { useMayForChild } from '../../hooks/useFamilies';
import { useFormats, useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { guardiansText } from '../../i18n/guardians';
import { myPageText } from '../../i18n/myPage';

/** Each child with the classes they are in, a row to add another, and one for those who look after them. */
export function ChildrenMenu({ family }: { family: Child[] }) {
  const t = useText(myPageText);
  const common = useText(commonText);
  const guardians = useText(guardiansText);
  const f = useFormats();
  const navigation = useNavigation();
  const mayEdit = useMayForChild('family.edit');
  const viewOnly = ACCESS_NAMES.view[useLanguage()];
  const seats =
    usePagedRead(enrollmentApi.enrollments, {}).data?.filter(isSeated) ?? [];

  const classesOf = (childId: string) =>
    seats
      .filter(seat => seat.childId === childId)
      .map(({ status, classTitle: title }) =>
        status === 'pending' ? t('unpaidSeat', { title }) : title,
      )
      .sort()
      .join(', ');

  return (
    <Menu>
      {family.map(({ id, name, grade, school }) => (
        <MenuRow
          key={id}
          icon={Shirt}
          fill="yellow"
          title={name}
          hint={`${[f.grade(grade), school].filter(Boolean).join(' · ')}\n${mayEdit(id) ? classesOf(id) : viewOnly}`.trim()}
          onPress={
            mayEdit(id)
              ? () => navigation.navigate('ChildForm', { childId: id })
              : undefined
          }
        />
      ))}
      {family.length < MAX_CHILDREN && (
        <MenuRow
          icon={Plus}
          title={common('addChild')}
          hint={family.length === 0 ? common('noChildrenHint') : undefined}
          onPress={() => navigation.navigate('ChildForm', {})}
        />
      )}
      <MenuRow
        icon={Users}
        fill="green"
        title={guardians('guardians')}
        hint={guardians('menuHint')}
        onPress={() => navigation.navigate('Guardians')}
      />
    </Menu>
  );
}
