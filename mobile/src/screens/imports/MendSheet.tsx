import {
  FIELD_NAMES,
  type ImportField,
  type ImportRow,
} from '@hoopbell/domain';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import {
  Button,
  Checkbox,
  DiscardSheet,
  ErrorCallout,
  FormField,
  Link,
  Sheet,
  SheetLayer,
  Text,
} from '../../components';
import { useLanguage, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { importsText } from '../../i18n/imports';
import { SameFamilyChoice } from '../children/SameFamilyChoice';
import { useRowPlace } from './PreviewRow';
import { useMend } from './useMend';

export function MendSheet({
  importId,
  row,
  onClose,
}: {
  importId: string;
  row: ImportRow;
  onClose(): void;
}) {
  const placeOf = useRowPlace();
  const mend = useMend(importId, row, onClose);
  const [discarding, setDiscarding] = useState(false);
  const stay = () => setDiscarding(false);
  const close = () =>
    mend.changed && !mend.pending ? setDiscarding(true) : onClose();
  const title = [placeOf(row), row.name].filter(Boolean).join(' · ');

  return (
    <SheetLayer>
      {discarding ? (
        <DiscardSheet onConfirm={onClose} onClose={stay} />
      ) : (
        <Sheet title={title} onClose={close}>
          <MendFields mend={mend} row={row} />
        </Sheet>
      )}
    </SheetLayer>
  );
}

export function MendFields({
  mend,
  row,
}: {
  mend: ReturnType<typeof useMend>;
  row: ImportRow;
}) {
  const t = useText(importsText);
  const common = useText(commonText);
  const language = useLanguage();
  const { control, faulty, sound } = mend;
  const [whole, setWhole] = useState(
    faulty.length === 0 && !row.account && !row.leftOut,
  );

  const input = (field: ImportField) => (
    <FormField
      key={field}
      control={control}
      name={`row.${field}`}
      label={FIELD_NAMES[field][language]}
      inputMode={field === 'phone' ? 'tel' : 'text'}
      autoComplete="off"
      autoCorrect={false}
      onSubmitEditing={mend.submit}
      {...(faulty.includes(field) && {
        [mend.isEdited(field) ? 'hint' : 'error']: mend.problemOf(field),
      })}
    />
  );
  const tick = (name: 'asNew' | 'leftOut', label: string) => (
    <Controller
      control={control}
      name={`row.${name}`}
      render={({ field }) => (
        <Checkbox
          label={label}
          checked={Boolean(field.value)}
          onChange={field.onChange}
        >
          <Text>{label}</Text>
        </Checkbox>
      )}
    />
  );

  return (
    <>
      {faulty.map(input)}
      {row.account && (
        <SameFamilyChoice
          account={row.account}
          value={mend.sameFamily}
          onChange={mend.saySameFamily}
        />
      )}
      {whole ? (
        sound.map(input)
      ) : (
        <Link label={t('allFields')} onPress={() => setWhole(true)} />
      )}
      {mend.resemblesAnother && tick('asNew', t('asNew'))}
      {tick('leftOut', t('leaveOut'))}
      <ErrorCallout error={mend.error} />
      <Button
        main
        label={common('save')}
        busy={mend.pending}
        onPress={mend.submit}
      />
    </>
  );
}
