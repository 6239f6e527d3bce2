import {
  familiesApi,
  type Guardian,
  guardiansApi,
  may,
  type OwnFamily,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useRead } from '../../api/useRead';
import {
  Button,
  EmptyState,
  Footer,
  HeroCard,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
  Stack,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useFamiliesFor } from '../../hooks/useFamilies';
import { useText } from '../../i18n';
import { guardiansText } from '../../i18n/guardians';
import { invitationsText } from '../../i18n/invitations';
import type { ScreenProps } from '../../navigation/routes';
import { CareNoteMenu } from '../care/CareNoteMenu';
import { OpenInvitations } from '../invitations/OpenInvitations';
import type { Change } from './ChangeSheet';
import { GuardianList } from './GuardianList';

function InviteButton({
  familyId,
  main,
}: {
  familyId: string;
  main?: boolean;
}) {
  const t = useText(guardiansText);
  const navigation = useNavigation();
  return (
    <Button
      main={main}
      icon={UserPlus}
      label={t('invite')}
      onPress={() => navigation.navigate('InviteGuardian', { familyId })}
    />
  );
}

function Family({ family }: { family: OwnFamily }) {
  const t = useText(guardiansText);
  const account = useAccount();
  const names = family.childNames.join(', ');

  function changesFor({ id, access, first }: Guardian): Change[] {
    if (first) return [];
    if (id === account.id) return ['leave'];
    if (!may(family.access, 'guardians.manage')) return [];
    return [access === 'full' ? 'view' : 'full', 'remove'];
  }

  return (
    <Section title={names ? t('of', { names }) : t('ofNobody')}>
      <GuardianList
        familyId={family.id}
        guardians={family.guardians}
        changesFor={changesFor}
      />
      <OpenInvitations items={family.invitations} />
    </Section>
  );
}

export function GuardiansScreen({ navigation }: ScreenProps<'Guardians'>) {
  const t = useText(guardiansText);
  const invitations = useText(invitationsText);
  const families = useRead(guardiansApi.families, {});
  const pupils = useRead(familiesApi.children, {}).data?.items ?? [];
  const managed = useFamiliesFor('guardians.manage');
  const only = managed.length === 1 ? managed[0] : undefined;
  const enterCode = {
    label: invitations('haveCode'),
    onPress: () => navigation.navigate('Invitation'),
  };

  return (
    <Screen
      title={t('guardians')}
      read={families}
      footer={
        only && (
          <Footer>
            <InviteButton main familyId={only} />
          </Footer>
        )
      }
    >
      <Loaded read={families} skeleton={[96, 96]}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <EmptyState
                icon={Users}
                title={t('none')}
                hint={t('noneHint')}
                action={enterCode}
              />
            )}
            {items.flatMap(family => family.guardians).length === 1 && only && (
              <HeroCard
                label={t('family')}
                title={t('pitch')}
                detail={t('pitchHint')}
              />
            )}
            {items.map(family => (
              <Stack key={family.id}>
                <Family family={family} />
                {!only && managed.includes(family.id) && (
                  <InviteButton familyId={family.id} />
                )}
              </Stack>
            ))}
          </>
        )}
      </Loaded>
      <CareNoteMenu pupils={pupils} />
      {Boolean(families.data?.items.length) && (
        <Menu>
          <MenuRow
            icon={Ticket}
            title={enterCode.label}
            onPress={enterCode.onPress}
          />
        </Menu>
      )}
    </Screen>
  );
}
