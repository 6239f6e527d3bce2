import { type Branch, branchesApi } from '@hoopbell/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  ConfirmSheet,
  FormField,
  Loaded,
  Screen,
  useToast,
} from '../../components';
import { EditScreen } from '../../components/EditScreen';
import { useEditForm } from '../../hooks/useEditForm';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { staffText } from '../../i18n/staff';
import type { ScreenProps } from '../../navigation/routes';
import { DistrictField } from '../branches/DistrictField';

function NameFields<V extends Pick<Branch, 'name' | 'district'>>({
  control,
}: {
  control: Control<V>;
}) {
  const t = useText(staffText);
  return (
    <>
      <FormField
        control={control}
        name={'name' as Path<V>}
        label={t('branchName')}
      />
      <DistrictField
        control={control}
        name={'district' as Path<V>}
        label={t('district')}
      />
    </>
  );
}

function NewBranch() {
  const t = useText(staffText);
  const editor = useEditForm(
    branchesApi.add,
    { name: '', district: '' },
    ({ name }) => t('branchAdded', { name }),
  );
  return (
    <EditScreen
      title={t('addBranch')}
      editor={editor}
      saveLabel={t('addBranch')}
    >
      <NameFields control={editor.control} />
      <Callout tone="info" text={t('addBranchHint')} />
    </EditScreen>
  );
}

function StoredBranch({ id, name, district }: Branch) {
  const t = useText(staffText);
  const common = useText(commonText);
  const f = useFormats();
  const toast = useToast();
  const [removing, setRemoving] = useState(false);
  const editor = useEditForm(
    branchesApi.rename,
    { id, name, district },
    () => t('branchSaved'),
    values => ({ ...values, shown: { name, district } }),
  );
  const remove = useWrite(branchesApi.remove, {
    onSuccess() {
      toast(t('branchRemoved'));
      editor.guard.leave();
    },
  });

  return (
    <EditScreen
      title={t('renameBranch')}
      subtitle={f.branch(name)}
      editor={editor}
      stored={`${name} · ${district}`}
      saveLabel={common('save')}
    >
      <NameFields control={editor.control} />
      <Callout tone="info" text={t('renameHint')} />
      <Button
        kind="secondary"
        icon={Trash}
        label={t('removeBranch')}
        onPress={() => setRemoving(true)}
      />
      {removing && (
        <ConfirmSheet
          title={t('removeBranchTitle', { name })}
          message={t('removeBranchMessage')}
          confirmLabel={t('removeBranch')}
          action={remove}
          onConfirm={() => remove.run({ id })}
          onClose={() => setRemoving(false)}
        />
      )}
    </EditScreen>
  );
}

export function BranchNameScreen({ route }: ScreenProps<'BranchName'>) {
  const t = useText(staffText);
  const branchId = route.params?.branchId;
  const branches = useRead(branchesApi.branches, {});
  const branch = branches.data?.items.find(({ id }) => id === branchId);
  if (!branchId) return <NewBranch />;
  if (branch) return <StoredBranch {...branch} />;
  return (
    <Screen title={t('renameBranch')}>
      <Loaded read={branches}>
        {() => <Callout tone="neutral" text={t('branchRemoved')} />}
      </Loaded>
    </Screen>
  );
}
