import { ACCESS_NAMES, GUARDIAN_KINDS, invitationsApi } from '@hoopbell/domain';
import { useController } from 'react-hook-form';
import { useWriteForm } from '../../api/useWriteForm';
import {
  ChoiceCard,
  FieldError,
  FormField,
  FormFooter,
  Screen,
  Section,
  Stack,
} from '../../components';
import { useOnward } from '../../hooks/useOnward';
import { useLanguage, useText } from '../../i18n';
import { guardiansText } from '../../i18n/guardians';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';

export function InviteGuardianScreen({
  navigation,
  route,
}: ScreenProps<'InviteGuardian'>) {
  const t = useText(guardiansText);
  const language = useLanguage();
  const onward = useOnward();
  // Neither access is preselected, so that nobody is shown the family's money by oversight.
  const { control, submit, pending, error } = useWriteForm(
    invitationsApi.inviteGuardian,
    { id: route.params.familyId, phone: '' },
    invitation =>
      onward(() => navigation.replace('InvitationMade', { invitation })),
  );
  const access = useController({ control, name: 'access' });

  return (
    <Screen
      title={t('invite')}
      footer={
        <FormFooter
          error={error}
          label={t('make')}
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
        autoComplete="off"
        inputMode="tel"
      />
      <Section title={t('access')}>
        <Stack gap={space.chip} role="radiogroup" aria-label={t('access')}>
          {GUARDIAN_KINDS.map(kind => (
            <ChoiceCard
              key={kind}
              title={ACCESS_NAMES[kind][language]}
              hint={t(`${kind}Hint`)}
              selected={access.field.value === kind}
              onPress={() => access.field.onChange(kind)}
            />
          ))}
        </Stack>
        <FieldError error={access.fieldState.error?.message} />
      </Section>
    </Screen>
  );
}
