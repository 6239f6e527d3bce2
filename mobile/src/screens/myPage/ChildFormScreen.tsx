import { type Child, familiesApi } from '@hoopbell/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  FieldError,
  FormFooter,
  IconButton,
  Loaded,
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
import { ChildFields } from '../families/ChildFields';
import { NoSuchPageScreen } from '../system/NoSuchPageScreen';
import { DeleteChildSheet } from './DeleteChildSheet';
import { FamilyChoice } from './FamilyChoice';
import { MisfitSheet } from './MisfitSheet';
import { useChildForm } from './useChildForm';

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>) {
  const t = useText(myPageText);
  const { childId } = route.params;
  const read = useRead(familiesApi.children, {});
  const listed = read.data?.items.find(({ id }) => id === childId);
  // As first read: a later read must not replace what is typed, nor the child's removal close the form.
  const [child, setChild] = useState(listed);
  if (listed && !child) setChild(listed);

  if (child || !childId) return <ChildForm child={child} />;
  if (read.data) return <NoSuchPageScreen />;
  return (
    <Screen title={t('editChild')}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}

function ChildForm({ child }: { child: Child | undefined }) {
  const t = useText(myPageText);
  const common = useText(commonText);
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [deleting, setDeleting] = useState(false);

  const { form, submit, pending, error, misfits, ...editor } = useChildForm(
    child,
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
        <FormFooter
          error={error}
          label={common('save')}
          busy={pending}
          onPress={submit}
        >
          {isSubmitted && Object.keys(errors).length > 0 && (
            <FieldError error="invalid_input" />
          )}
        </FormFooter>
      }
    >
      {!child && (
        <FamilyChoice
          value={form.watch('familyId')}
          onChange={id => form.setValue('familyId', id)}
        />
      )}
      <ChildFields form={form} />
      {guard.sheet}
      {child && misfits && (
        <MisfitSheet
          name={child.name}
          misfits={misfits}
          onConfirm={editor.acceptMisfits}
          onClose={editor.dismissError}
        />
      )}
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
