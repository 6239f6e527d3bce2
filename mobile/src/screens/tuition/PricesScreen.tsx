import {
  type Output,
  type Pricing,
  pricingSchema,
  tuitionApi,
} from '@hoopbell/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../api/useRead';
import {
  Card,
  Checkbox,
  ChoiceCard,
  FormField,
  Loaded,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import { EditScreen } from '../../components/EditScreen';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useEditForm } from '../../hooks/useEditForm';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { pricesText } from '../../i18n/prices';
import { space } from '../../theme';
import {
  DueDayPreview,
  ProrationPreview,
  SiblingPreview,
} from './PricePreviews';

interface RuleProps {
  title: string;
  hint: string;
  on: boolean;
  onSwitch(on: boolean): void;
  children: ReactNode;
}

function Rule({ title, hint, on, onSwitch, children }: RuleProps) {
  return (
    <Card>
      <Checkbox label={title} checked={on} onChange={onSwitch}>
        <Stack grow gap={2}>
          <Text variant="title">{title}</Text>
          <Text variant="secondary">{hint}</Text>
        </Stack>
      </Checkbox>
      {on && children}
    </Card>
  );
}

/** What a rule starts at when it is switched on. */
const USUAL = { siblingPercent: '10', dueDay: '10' };

/** Reads whom the prices touch. That goes through the whole branch, so it waits until a rule is on. */
function WithReach({
  children,
}: {
  children(reach: Output<typeof tuitionApi.pricingReach>): ReactNode;
}) {
  const read = useRead(tuitionApi.pricingReach, { id: useAdminBranchId() });
  return (
    <Loaded read={read} skeleton={[64]}>
      {children}
    </Loaded>
  );
}

function PricesForm({ id, shown }: { id: string; shown: Pricing }) {
  const t = useText(pricesText);
  const common = useText(commonText);
  const asText = (value: number | null) => (value ? String(value) : null);
  const editor = useEditForm(
    tuitionApi.setPricing,
    {
      id,
      ...shown,
      siblingPercent: asText(shown.siblingPercent),
      dueDay: asText(shown.dueDay),
    },
    () => t('saved'),
    values => ({ ...values, shown }),
  );
  const { control, form } = editor;
  const values = useWatch({ control });
  const percent = tuitionApi.setPricing.input.shape.siblingPercent.safeParse(
    values.siblingPercent,
  ).data;
  const edited = { shouldDirty: true };
  const switching = (name: keyof typeof USUAL) => ({
    on: values[name] !== null,
    onSwitch: (on: boolean) =>
      form.setValue(
        name,
        on ? (asText(shown[name]) ?? USUAL[name]) : null,
        edited,
      ),
  });
  const stored = [
    shown.siblingPercent > 0 && `${t('sibling')} ${shown.siblingPercent}%`,
    shown.prorateFirstMonth && t('prorate'),
    shown.dueDay && `${t('dayOfMonth')} ${shown.dueDay}`,
    t(shown.refundRule),
  ];

  return (
    <EditScreen
      title={t('title')}
      editor={editor}
      stored={stored.filter(Boolean).join(' · ')}
      saveLabel={common('save')}
    >
      <Text color="muted">{t('fromNow')}</Text>
      <Rule
        title={t('sibling')}
        hint={t('siblingHint')}
        {...switching('siblingPercent')}
      >
        <FormField
          control={control}
          name="siblingPercent"
          label={t('percent')}
          inputMode="numeric"
          selectTextOnFocus
        />
        {percent ? (
          <WithReach>
            {reach => <SiblingPreview reach={reach} percent={percent} />}
          </WithReach>
        ) : null}
      </Rule>
      <Rule
        title={t('prorate')}
        hint={t('prorateHint')}
        on={Boolean(values.prorateFirstMonth)}
        onSwitch={on => form.setValue('prorateFirstMonth', on, edited)}
      >
        <WithReach>{reach => <ProrationPreview reach={reach} />}</WithReach>
      </Rule>
      <Rule title={t('dueDay')} hint={t('dueDayHint')} {...switching('dueDay')}>
        <FormField
          control={control}
          name="dueDay"
          label={t('dayOfMonth')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <WithReach>{reach => <DueDayPreview reach={reach} />}</WithReach>
      </Rule>
      <Section title={t('refundRule')}>
        <Stack gap={space.chip} role="radiogroup" aria-label={t('refundRule')}>
          {pricingSchema.shape.refundRule.options.map(rule => (
            <ChoiceCard
              key={rule}
              title={t(rule)}
              hint={t(`${rule}Hint`)}
              selected={values.refundRule === rule}
              onPress={() => form.setValue('refundRule', rule, edited)}
            />
          ))}
        </Stack>
      </Section>
    </EditScreen>
  );
}

export function PricesScreen() {
  const t = useText(pricesText);
  const id = useAdminBranchId();
  const read = useRead(tuitionApi.pricing, { id });
  if (read.data) return <PricesForm id={id} shown={read.data} />;
  return (
    <Screen title={t('title')}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
