import { type Academy, academyApi, givenDetails } from '@hoopbell/domain';
import { useRead } from '../../api/useRead';
import { Callout, FormField, Loaded, Screen, Section } from '../../components';
import { EditScreen } from '../../components/EditScreen';
import { useEditForm } from '../../hooks/useEditForm';
import { useText } from '../../i18n';
import { academyText } from '../../i18n/academy';
import { commonText } from '../../i18n/common';
import { legalText } from '../../i18n/legal';

export function LegalDetailsScreen() {
  const t = useText(academyText);
  const academy = useRead(academyApi.details, {});
  if (academy.data) return <DetailsForm academy={academy.data} />;
  return (
    <Screen title={t('title')}>
      <Loaded read={academy}>{() => null}</Loaded>
    </Screen>
  );
}

function DetailsForm({ academy }: { academy: Academy }) {
  const t = useText(academyText);
  const legal = useText(legalText);
  const common = useText(commonText);
  const editor = useEditForm(academyApi.editDetails, academy, () => t('saved'));
  const field = (name: Exclude<keyof Academy, 'revision'>) => ({
    control: editor.control,
    name,
    label: legal(name),
  });
  return (
    <EditScreen
      title={t('title')}
      editor={editor}
      stored={givenDetails(academy)
        .map(({ value }) => value)
        .join(' · ')}
      saveLabel={common('save')}
    >
      <Callout tone="info" text={t('public')} />
      <Section title={t('business')}>
        <FormField {...field('businessName')} />
        <FormField {...field('representative')} />
        <FormField {...field('registrationNumber')} inputMode="numeric" />
        <FormField {...field('address')} />
      </Section>
      <Section title={t('enquiries')}>
        <FormField {...field('privacyOfficer')} />
        <FormField {...field('phone')} inputMode="tel" />
        <FormField
          {...field('email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Section>
    </EditScreen>
  );
}
