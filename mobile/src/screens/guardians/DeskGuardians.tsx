import { type FamilyRecord, type Guardian, isSeated } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button, Section } from '../../components';
import { useText } from '../../i18n';
import { guardiansText } from '../../i18n/guardians';
import { recoveryText } from '../../i18n/recovery';
import { CareNoteMenu } from '../care/CareNoteMenu';
import { OpenInvitations } from '../invitations/OpenInvitations';
import { GuardianList } from './GuardianList';

/** A family's guardians and care notes, on its page at a branch. Both are closed to a branch that it has left. */
export function DeskGuardians({ family }: { family: FamilyRecord }) {
  const t = useText(guardiansText);
  const recovery = useText(recoveryText);
  const navigation = useNavigation();
  const { id, parentId, guardians, invitations, children } = family;
  const pupils = children.filter(
    child => !parentId || child.enrollments.some(isSeated),
  );
  const attends = pupils.length > 0;

  const signInHelp = ({ name, phone }: Guardian, close: () => void) => (
    <Button
      kind="secondary"
      icon={LifeBuoy}
      label={recovery('title')}
      onPress={() => {
        close();
        navigation.navigate('SignInHelp', { sought: phone || name });
      }}
    />
  );

  return (
    <>
      <CareNoteMenu pupils={pupils} />
      {guardians.length > 0 && (
        <Section title={t('atDesk')}>
          <GuardianList
            familyId={id}
            guardians={guardians}
            changesFor={() => (attends ? ['remove'] : [])}
            extras={signInHelp}
          />
        </Section>
      )}
      {!parentId && <OpenInvitations items={invitations} />}
    </>
  );
}
