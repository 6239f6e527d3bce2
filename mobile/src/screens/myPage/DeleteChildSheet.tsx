import { type Child, familyApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useWrite } from '../../api/useWrite';
import { ConfirmSheet, useToast } from '../../components';
import { useText } from '../../i18n';
import { myPageText } from '../../i18n/myPage';

interface Props {
  child: Child;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteChildSheet({
  child: { id, name },
  onDeleted,
  onClose,
}: Props) {
  const t = useText(myPageText);
  const toast = useToast();
  const navigation = useNavigation();
  const remove = useWrite(familyApi.deleteChild, {
    onSuccess() {
      toast(t('childDeleted', { name }));
      onClose();
      onDeleted();
    },
  });
  const enrolled = remove.error?.code === 'child_enrolled';

  function openEnrollments() {
    onClose();
    navigation.navigate('Enrollments', { childId: id });
  }

  return (
    <ConfirmSheet
      title={t('deleteChild', { name })}
      message={t('deleteChildEffect')}
      kind={enrolled ? 'primary' : 'danger'}
      confirmLabel={t(enrolled ? 'seeEnrollments' : 'delete')}
      action={remove}
      onConfirm={enrolled ? openEnrollments : () => remove.run({ id })}
      onClose={onClose}
    />
  );
}
