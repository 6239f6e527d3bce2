import { endOf, makeupsApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { usePagedRead } from '../../api/useRead';
import { Menu, MenuRow } from '../../components';
import { useDayName } from '../../hooks/useDayName';
import { useNow } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import { MakeupBadge } from './MakeupBadge';

/** The requests that await a decision, a slot or their class; nothing when there are none. */
export function OpenMakeups() {
  const t = useText(makeupsText);
  const dayName = useDayName();
  const navigation = useNavigation();
  const now = useNow();
  const open = usePagedRead(makeupsApi.list, {}).data?.filter(
    ({ status, target }) =>
      status === 'pending' ||
      (status === 'approved' && target && now < endOf(target)),
  );
  if (!open?.length) return null;
  return (
    <Menu>
      {open.map(makeup => (
        <MenuRow
          key={makeup.id}
          title={t('makeupOf', { name: makeup.childName })}
          hint={
            makeup.target
              ? `${dayName(makeup.target.date)} · ${makeup.target.startTime}`
              : t('pickAnother')
          }
          trailing={<MakeupBadge makeup={makeup} />}
          onPress={() => navigation.navigate('Makeups')}
        />
      ))}
    </Menu>
  );
}
