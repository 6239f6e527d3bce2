import { type Branch, branchesApi, familiesApi } from '@hoopbell/domain';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import { Screen, Text, useToast } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useOnward } from '../../hooks/useOnward';
import { useText } from '../../i18n';
import { familyText } from '../../i18n/family';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store';
import { accountUpdated } from '../../store/session';
import { BranchList } from './BranchList';

export function BranchPickerScreen({
  navigation,
}: ScreenProps<'BranchPicker'>) {
  const t = useText(familyText);
  const toast = useToast();
  const onward = useOnward();
  const dispatch = useAppDispatch();
  const { currentBranchId } = useAccount();
  const branches = useRead(branchesApi.branches, {});
  const [chosen, setChosen] = useState<Branch>();
  const change = useWrite(familiesApi.setBranch, {
    onSuccess(account) {
      dispatch(accountUpdated(account));
      toast(t('branchChanged', { name: chosen?.name ?? '' }));
      onward(navigation.goBack);
    },
    onError({ message }) {
      setChosen(undefined);
      toast(message, 'failure');
    },
  });

  function choose(branch: Branch) {
    if (change.pending) return;
    setChosen(branch);
    change.run({ branchId: branch.id });
  }

  return (
    <Screen title={t('chooseBranch')} read={branches}>
      <Text color="muted">{t('branchScope')}</Text>
      <BranchList
        branches={branches}
        chosenId={chosen?.id ?? currentBranchId}
        onChoose={choose}
      />
    </Screen>
  );
}
