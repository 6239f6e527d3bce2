import { type FieldValues, useController } from 'react-hook-form';
import { type Bound, Chips, FormField } from '../../components';
import { useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';

const USUAL = ['unwell', 'school', 'trip'] as const;

export function ReasonField<V extends FieldValues>(bound: Bound<V>) {
  const t = useText(absencesText);
  const { field } = useController(bound);
  return (
    <>
      <FormField {...bound} label={t('reason')} />
      <Chips<string>
        label={t('usualReasons')}
        options={USUAL.map(key => ({ value: t(key), label: t(key) }))}
        value={field.value}
        onChange={reason =>
          field.onChange(reason === field.value ? '' : reason)
        }
      />
    </>
  );
}
