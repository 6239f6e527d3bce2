import type { Subscription } from '@hoopbell/domain';
import { Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { autopayText } from '../../i18n/autopay';

/** Says why a month costs less than the most that auto-pay may charge. */
export function SiblingDiscountNote({
  monthlyFee,
  siblingDiscount,
}: Pick<Subscription, 'monthlyFee' | 'siblingDiscount'>) {
  const t = useText(autopayText);
  const f = useFormats();
  if (siblingDiscount === 0) return null;
  return (
    <Text variant="secondary">
      {t('siblingDiscount', {
        discount: f.won(siblingDiscount),
        fee: f.won(monthlyFee),
      })}
    </Text>
  );
}
