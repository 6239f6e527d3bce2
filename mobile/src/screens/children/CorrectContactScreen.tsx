import { deskApi, type FamilyRecord, normalizeMobile } from '@hoopbell/domain';
import { useRef } from 'react';
import { ConfirmSheet, FormField } from '../../components';
import { EditScreen } from '../../components/EditScreen';
import { useEditForm } from '../../hooks/useEditForm';
import { useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { commonText } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/routes';
import { ConsentField } from './ConsentField';
import { WithFamily } from './WithFamily';

export function CorrectContactScreen({ route }: ScreenProps<'CorrectContact'>) {
  const t = useText(childrenText);
  return (
    <WithFamily title={t('correctContact')} familyId={route.params.familyId}>
      {family => <ContactForm family={family} />}
    </WithFamily>
  );
}

function useContactForm({ id, name, phone, consentAt }: FamilyRecord) {
  const t = useText(childrenText);
  const unitingWith = useRef<string>(undefined);
  const editor = useEditForm(
    deskApi.correctContact,
    { id, name, phone, shownPhone: phone, consent: consentAt !== null },
    () => t('saved'),
    values => ({
      ...values,
      sameFamily: normalizeMobile(values.phone) === unitingWith.current,
    }),
  );
  const taken =
    editor.error?.code === 'number_of_other_family'
      ? editor.error.message
      : undefined;
  return {
    ...editor,
    error: taken ? null : editor.error,
    /** Says which other family has the number. */
    taken,
    unite() {
      unitingWith.current = normalizeMobile(editor.form.getValues('phone'));
      void editor.submit();
    },
  };
}

function ContactForm({ family }: { family: FamilyRecord }) {
  const t = useText(childrenText);
  const common = useText(commonText);
  const editor = useContactForm(family);
  const { control, taken } = editor;
  return (
    <EditScreen
      title={t('correctContact')}
      editor={editor}
      stored={`${family.name} · ${family.phone}`}
      saveLabel={common('save')}
    >
      <FormField
        control={control}
        name="phone"
        label={t('phone')}
        hint={t('numberHint')}
        inputMode="tel"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="name"
        label={t('guardianName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <ConsentField control={control} name="consent" />
      {taken && (
        <ConfirmSheet
          title={t('uniteTitle')}
          message={t('uniteMessage', {
            refusal: taken,
            names: family.children.map(child => child.name).join(', '),
          })}
          confirmLabel={t('unite')}
          onConfirm={editor.unite}
          onClose={editor.dismissError}
        />
      )}
    </EditScreen>
  );
}
