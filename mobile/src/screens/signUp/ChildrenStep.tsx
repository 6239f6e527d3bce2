import { MAX_CHILDREN } from '@hoopbell/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import {
  Button,
  ConfirmSheet,
  Divider,
  IconButton,
  Row,
  Stack,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { signUpText } from '../../i18n/signUp';
import { blankChild, ChildFields } from '../families/ChildFields';
import type { StepForm } from './useSignUp';

export function ChildrenStep({ form }: { form: StepForm }) {
  const t = useText(signUpText);
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'children',
  });
  const [removing, setRemoving] = useState<number>();

  function askToRemove(index: number) {
    const typed = Object.values(form.getValues(`children.${index}`));
    if (typed.some(Boolean)) setRemoving(index);
    else remove(index);
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Stack
          key={id}
          role="group"
          aria-label={t('child', { number: index + 1 })}
        >
          {fields.length > 1 && (
            <Row spread>
              <Text role="heading" variant="header">
                {t('child', { number: index + 1 })}
              </Text>
              <IconButton
                icon={Trash}
                label={t('removeChild', { number: index + 1 })}
                onPress={() => askToRemove(index)}
              />
            </Row>
          )}
          <ChildFields form={form} prefix={`children.${index}.`} />
          <Divider />
        </Stack>
      ))}
      {fields.length < MAX_CHILDREN && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t('anotherChild')}
          onPress={() =>
            // Gender and grade start unchosen, which the request's type does not allow for.
            append(blankChild as (typeof fields)[number], {
              focusName: `children.${fields.length}.name`,
            })
          }
        />
      )}
      {removing !== undefined && (
        <ConfirmSheet
          title={t('removeChild', { number: removing + 1 })}
          message={t('removeChildHint')}
          confirmLabel={t('remove')}
          onConfirm={() => {
            remove(removing);
            setRemoving(undefined);
          }}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
