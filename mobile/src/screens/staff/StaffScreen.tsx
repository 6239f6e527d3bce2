import { type Colleague, DUTIES, staffApi } from '@hoopbell/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useRead } from '../../api/useRead';
import {
  Button,
  Callout,
  Footer,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
} from '../../components';
import {
  useAccount,
  useAdminBranchId,
  useWorkplace,
} from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { staffText } from '../../i18n/staff';
import type { ScreenProps } from '../../navigation/routes';
import { OpenInvitations } from '../invitations/OpenInvitations';
import { dutyLooks, useDutyName } from './DutyPicker';

const byDuty = (staff: Colleague[]) =>
  [...DUTIES]
    .reverse()
    .map(duty => ({ duty, people: staff.filter(each => each.duty === duty) }))
    .filter(({ people }) => people.length > 0);

export function StaffScreen({ navigation }: ScreenProps<'Staff'>) {
  const t = useText(staffText);
  const f = useFormats();
  const dutyName = useDutyName();
  const account = useAccount();
  const workplace = useWorkplace();
  const staff = useRead(staffApi.list, { id: useAdminBranchId() });

  return (
    <Screen
      title={t('staff')}
      subtitle={workplace && f.branch(workplace.name)}
      read={staff}
      footer={
        <Footer>
          <Button
            main
            icon={UserPlus}
            label={t('invite')}
            onPress={() => navigation.navigate('InviteStaff')}
          />
        </Footer>
      }
    >
      <Loaded read={staff} skeleton={[64, 128, 128]}>
        {({ items, invitations }) => (
          <>
            {byDuty(items).map(({ duty, people }) => (
              <Section
                key={duty}
                title={`${dutyName(duty)} · ${people.length}`}
              >
                <Menu>
                  {people.map(({ id, name, phone }) => (
                    <MenuRow
                      key={id}
                      {...dutyLooks[duty]}
                      title={id === account.id ? t('you', { name }) : name}
                      hint={phone}
                      onPress={() =>
                        navigation.navigate('Colleague', { parentId: id })
                      }
                    />
                  ))}
                </Menu>
              </Section>
            ))}
            <OpenInvitations items={invitations} />
            {items.length + invitations.length === 1 && (
              <Callout tone="info" text={t('aloneHint')} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
