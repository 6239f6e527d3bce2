import {
  type Child,
  type Endpoint,
  familyApi,
  LAST_GRADE,
} from '@hoopbell/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type * as z from 'zod';
import { useRead } from '../../api/useRead';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  ErrorCallout,
  FieldError,
  Footer,
  IconButton,
  Screen,
  useToast,
} from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { myPageText } from '../../i18n/myPage';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store';
import { childChosen } from '../../store/session';
import { blankChild, ChildFields } from '../family/ChildFields';
import { asTyped } from '../family/fieldsAt';
import { DeleteChildSheet } from './DeleteChildSheet';

type Save = Endpoint<z.ZodType<unknown, Partial<Child>>, z.ZodType<Child>>;

const valuesOf = (child: Child) => ({
  ...child,
  birthDate: asTyped(child.birthDate),
  // With no grade chosen, a child who has finished school stays so.
  grade: child.grade > LAST_GRADE ? undefined : child.grade,
});

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const t = useText(myPageText);
  const common = useText(commonText);
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { data } = useRead(familyApi.children, {});
  // As it was in the list that opened this screen; a later read must not replace what is typed.
  const [child] = useState(
    data?.items.find(({ id }) => id === route.params.childId),
  );
  const [deleting, setDeleting] = useState(false);

  const save: Save = child ? familyApi.editChild : familyApi.addChild;
  const { form, submit, pending, error } = useWriteForm(
    save,
    child ? valuesOf(child) : blankChild,
    ({ id, name }) => {
      dispatch(childChosen(id));
      toast(t('childSaved', { name }));
      guard.leave();
    },
  );
  const { isDirty, isSubmitted, errors } = form.formState;
  const guard = useLeaveGuard(isDirty);

  return (
    <Screen
      title={child ? t('editChild') : common('addChild')}
      actions={
        child && (
          <IconButton
            icon={Trash}
            label={t('deleteChild', { name: child.name })}
            onPress={() => setDeleting(true)}
          />
        )
      }
      footer={
        <Footer>
          <ErrorCallout error={error} />
          {isSubmitted && Object.keys(errors).length > 0 && (
            <FieldError error="invalid_input" />
          )}
          <Button main label={common('save')} busy={pending} onPress={submit} />
        </Footer>
      }
    >
      <ChildFields form={form} />
      {guard.sheet}
      {child && deleting && (
        <DeleteChildSheet
          child={child}
          onDeleted={() => guard.leave()}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
