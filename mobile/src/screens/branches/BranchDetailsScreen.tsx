import { type BranchDetails, branchesApi } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { Callout, FormField, Loaded, Screen, Section } from '../../components';
import { EditScreen } from '../../components/EditScreen';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useEditForm } from '../../hooks/useEditForm';
import { useText } from '../../i18n';
import { branchText } from '../../i18n/branch';
import { commonText } from '../../i18n/common';

export function BranchDetailsScreen() {
  const t = useText(branchText);
  const details = useRead(branchesApi.details, { id: useAdminBranchId() });
  if (details.data) return <DetailsForm branch={details.data} />;
  return (
    <Screen title={t('details')}>
      <Loaded read={details}>{() => null}</Loaded>
    </Screen>
  );
}

function DetailsForm({ branch }: { branch: BranchDetails }) {
  const t = useText(branchText);
  const common = useText(commonText);
  const editor = useEditForm(branchesApi.editDetails, branch, () =>
    t('detailsSaved'),
  );
  const field = (
    name: Exclude<keyof BranchDetails, 'id' | 'name' | 'district' | 'revision'>,
  ) => ({
    control: editor.control,
    name,
    label: t(name),
  });
  return (
    <EditScreen
      title={t('details')}
      subtitle={common('branch', { name: branch.name })}
      editor={editor}
      stored={[
        branch.phone,
        branch.address,
        branch.bankName,
        branch.bankAccount,
        branch.bankHolder,
      ]
        .filter(Boolean)
        .join(' · ')}
      saveLabel={common('save')}
    >
      <Section title={t('contact')}>
        <FormField {...field('phone')} inputMode="tel" />
        <FormField {...field('address')} />
      </Section>
      <Section title={t('bank')}>
        <Callout tone="info" text={t('bankHint')} />
        <FormField {...field('bankName')} />
        <FormField
          {...field('bankAccount')}
          keyboardType="numbers-and-punctuation"
        />
        <FormField {...field('bankHolder')} />
      </Section>
    </EditScreen>
  );
}
