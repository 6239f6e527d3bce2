import {
  type Child,
  enrollmentApi,
  isSeated,
  MAX_CHILDREN,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Shirt from 'lucide-react-native/icons/shirt';
import { usePagedRead } from '../../api/useRead';
import { Menu, MenuRow } from '../../components';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { myPageText } from '../../i18n/myPage';

/** Each child with the classes they are in, and a row to add another. */
export function ChildrenMenu({ family }: { family: Child[] }) {
  const t = useText(myPageText);
  const common = useText(commonText);
  const f = useFormats();
  const navigation = useNavigation();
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
          hint={`${f.grade(grade)} · ${school}\n${classesOf(id)}`.trim()}
          onPress={() => navigation.navigate('ChildForm', { childId: id })}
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
    </Menu>
  );
}
