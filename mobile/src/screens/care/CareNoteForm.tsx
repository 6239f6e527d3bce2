import type { careApi, Output } from '@hoopbell/domain';
import { type Control, useController, useWatch } from 'react-hook-form';
import {
  Button,
  Callout,
  Card,
  Checkbox,
  ChoiceCard,
  ConfirmSheet,
  FieldError,
  FormField,
  FormFooter,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { careText } from '../../i18n/care';
import { commonText } from '../../i18n/common';
import { space } from '../../theme';
import { CareNoteView } from './CareNoteView';
import { CollectorFields } from './CollectorFields';
import { type CareValues, useCareNoteForm } from './useCareNoteForm';

interface Props {
  note: Output<typeof careApi.note>;
  /** A manager is writing down what a guardian has told the branch. */
  atDesk: boolean;
}

function HealthConsent({
  control,
  atDesk,
}: {
  control: Control<CareValues>;
  atDesk: boolean;
}) {
  const t = useText(careText);
  const texts = useWatch({ control, name: ['allergies', 'conditions'] });
  const { field, fieldState } = useController({
    control,
    name: 'healthConsent',
  });
  if (!texts.some(Boolean)) return null;
  const label = t(atDesk ? 'deskConsent' : 'consent');
  return (
    <Card tone="neutral">
      <Checkbox
        label={label}
        checked={Boolean(field.value)}
        onChange={field.onChange}
      >
        <Text>{label}</Text>
      </Checkbox>
      <FieldError error={fieldState.error?.message} />
      <Text variant="secondary">{t('consentHint')}</Text>
    </Card>
  );
}

function GoingHome({ control }: { control: Control<CareValues> }) {
  const t = useText(careText);
  const { field } = useController({ control, name: 'mustBeMet' });
  return (
    <Stack gap={space.chip} role="radiogroup" aria-label={t('goingHome')}>
      {(['mustBeMet', 'mayWalk'] as const).map(way => (
        <ChoiceCard
          key={way}
          title={t(way)}
          hint={t(`${way}Hint`)}
          selected={field.value === (way === 'mustBeMet')}
          onPress={() => field.onChange(way === 'mustBeMet')}
        />
      ))}
    </Stack>
  );
}

export function CareNoteForm({ note, atDesk }: Props) {
  const t = useText(careText);
  const common = useText(commonText);
  const { control, ...editor } = useCareNoteForm(note);

  return (
    <Screen
      title={t('note')}
      subtitle={note.childName}
      footer={
        <FormFooter
          error={editor.error}
          label={common('save')}
          busy={editor.pending}
          onPress={editor.submit}
        />
      }
    >
      {note.needsCheck ? (
        <Callout tone="warning" text={t('checkHint')} />
      ) : (
        <Callout tone="info" text={t('readers')} />
      )}
      <FormField
        multiline
        control={control}
        name="allergies"
        label={t('allergies')}
        hint={t('allergiesHint')}
      />
      <FormField
        multiline
        control={control}
        name="conditions"
        label={t('conditions')}
        hint={t('conditionsHint')}
      />
      <HealthConsent control={control} atDesk={atDesk} />
      <Section title={t('goingHome')}>
        <GoingHome control={control} />
      </Section>
      <Section title={t('collectors')}>
        <CollectorFields control={control} />
      </Section>
      {editor.guard.sheet}
      {editor.contested && (
        <ConfirmSheet
          title={t('contestedTitle')}
          message={t('contested')}
          confirmLabel={t('replace')}
          onConfirm={editor.replace}
          onClose={editor.dismissError}
        >
          <CareNoteView note={note} />
          <Button label={t('adopt')} onPress={editor.adopt} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
