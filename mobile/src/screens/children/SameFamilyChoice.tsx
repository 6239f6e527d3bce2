import { Callout, ChoiceCard, Stack } from '../../components';
import { useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { space } from '../../theme';

interface Holder {
  name: string;
  childNames: string[];
}

export const whoIs = ({ name, childNames }: Holder) =>
  childNames.length > 0 ? `${name} (${childNames.join(', ')})` : name;

interface Props {
  account: Holder & { sharedWith: string[]; confirmed: boolean };
  value: boolean | null | undefined;
  onChange(sameFamily: boolean): void;
}

/** Anyone can sign up with any number, and a guardian may have children outside the family that she shares. Only the manager can say. */
export function SameFamilyChoice({ account, value, onChange }: Props) {
  const t = useText(childrenText);
  const others = account.sharedWith.join(', ');
  const question = t(account.confirmed ? 'sharesFamily' : 'accountHasNumber', {
    who: whoIs(account),
    others,
  });
  return (
    <Stack gap={space.chip}>
      <Callout tone="warning" text={question} />
      <Stack gap={space.chip} role="radiogroup" aria-label={question}>
        <ChoiceCard
          title={t('sameFamily')}
          hint={others ? t('othersSeeToo', { others }) : t('sameFamilyHint')}
          selected={value === true}
          onPress={() => onChange(true)}
        />
        <ChoiceCard
          title={t('notSure')}
          hint={
            account.confirmed
              ? t('othersDoNotSee', { others })
              : t('notSureHint')
          }
          selected={value === false}
          onPress={() => onChange(false)}
        />
      </Stack>
    </Stack>
  );
}
