import { MAX_COLLECTORS } from '@hoopbell/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type Control, useFieldArray } from 'react-hook-form';
import {
  Button,
  Card,
  FormField,
  IconButton,
  Row,
  Stack,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { careText } from '../../i18n/care';
import type { CareValues } from './useCareNoteForm';

export function CollectorFields({ control }: { control: Control<CareValues> }) {
  const t = useText(careText);
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'collectors',
  });
  return (
    <>
      <Text variant="secondary">{t('collectorsHint')}</Text>
      {fields.map(({ id }, index) => (
        <Card
          key={id}
          role="group"
          aria-label={t('person', { number: index + 1 })}
        >
          <Row spread>
            <Text variant="title">{t('person', { number: index + 1 })}</Text>
            <IconButton
              icon={Trash}
              label={t('removePerson', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <Row align="flex-start">
            <Stack grow>
              <FormField
                control={control}
                name={`collectors.${index}.name`}
                label={t('name')}
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
              />
            </Stack>
            <Stack grow>
              <FormField
                control={control}
                name={`collectors.${index}.relation`}
                label={t('relation')}
                placeholder={t('relationExample')}
              />
            </Stack>
          </Row>
          <FormField
            control={control}
            name={`collectors.${index}.phone`}
            label={t('phone')}
            autoComplete="off"
            inputMode="tel"
          />
        </Card>
      ))}
      {fields.length < MAX_COLLECTORS && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t('addPerson')}
          onPress={() => append({ name: '', relation: '', phone: '' })}
        />
      )}
    </>
  );
}
