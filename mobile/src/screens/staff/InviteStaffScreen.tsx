import { invitationsApi } from '@hoopbell/domain';
import { useWriteForm } from '../../api/useWriteForm';
import { FormField, FormFooter, Screen, Section } from '../../components';
import { useAdminBranchId, useWorkplace } from '../../hooks/useAccount';
import { useOnward } from '../../hooks/useOnward';
import { useFormats, useText } from '../../i18n';
import { staffText } from '../../i18n/staff';
import type { ScreenProps } from '../../navigation/routes';
import { DutyPicker } from './DutyPicker';

export function InviteStaffScreen({ navigation }: ScreenProps<'InviteStaff'>) {
  const t = useText(staffText);
  const f = useFormats();
  const onward = useOnward();
  const workplace = useWorkplace();
  const { form, control, submit, pending, error } = useWriteForm(
    invitationsApi.inviteStaff,
    { id: useAdminBranchId(), phone: '', duty: 'coach' },
    invitation =>
      onward(() => navigation.replace('InvitationMade', { invitation })),
  );

  return (
    <Screen
      title={t('invite')}
      subtitle={workplace && f.branch(workplace.name)}
      footer={
        <FormFooter
          error={error}
          label={t('makeInvitation')}
          busy={pending}
          onPress={submit}
        />
      }
    >
      <FormField
        control={control}
        name="phone"
        label={t('theirNumber')}
        hint={t('theirNumberHint')}
        inputMode="tel"
        autoComplete="off"
      />
      <Section title={t('duty')}>
        <DutyPicker
          value={form.watch('duty')}
          onChange={duty => form.setValue('duty', duty)}
        />
      </Section>
    </Screen>
  );
}
