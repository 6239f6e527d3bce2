import { tuitionApi } from '@hoopbell/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { usePagedRead, useRead } from '../../api/useRead';
import {
  Button,
  EmptyState,
  Menu,
  MenuRow,
  PagedList,
  Screen,
  Section,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { autopayText } from '../../i18n/autopay';
import type { ScreenProps } from '../../navigation/routes';
import { namesOf } from './names';
import { PlanCard } from './PlanCard';
import { useTakesCards } from './useCheckout';

export function SubscriptionsScreen({
  navigation,
}: ScreenProps<'Subscriptions'>) {
  const t = useText(autopayText);
  const f = useFormats();
  const takesCards = useTakesCards();
  const plans = usePagedRead(tuitionApi.subscriptions, { status: 'running' });
  const offers = useRead(tuitionApi.autopayOffers, {}).data?.items ?? [];

  return (
    <Screen title={t('autopay')} read={plans}>
      <PagedList
        read={plans}
        empty={
          <EmptyState
            icon={RefreshCw}
            title={t('none')}
            hint={t(takesCards ? 'noneHint' : 'noCards')}
          />
        }
      >
        {plan => <PlanCard plan={plan} />}
      </PagedList>
      {takesCards && offers.length > 0 && (
        <Section title={t('offers')}>
          <Menu>
            {offers.map(({ enrollmentId, monthlyFee, ...offer }) => (
              <MenuRow
                key={enrollmentId}
                title={namesOf(offer)}
                hint={t('perMonth', { amount: f.won(monthlyFee) })}
                trailing={
                  <Button
                    small
                    label={t('setUp')}
                    name={t('setUpFor', { names: namesOf(offer) })}
                    onPress={() =>
                      navigation.navigate('StartAutopay', { enrollmentId })
                    }
                  />
                }
              />
            ))}
          </Menu>
        </Section>
      )}
    </Screen>
  );
}
