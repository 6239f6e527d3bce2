import { monthlyPrice, tuitionApi } from '@hoopbell/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useGivenRecord } from '../../api/useGivenRecord';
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
import { SubscriptionCard } from './SubscriptionCard';
import { useTakesCards } from './useCheckout';

export function SubscriptionsScreen({
  navigation,
  route,
}: ScreenProps<'Subscriptions'>) {
  const t = useText(autopayText);
  const f = useFormats();
  const takesCards = useTakesCards();
  const subscriptions = usePagedRead(tuitionApi.subscriptions, {
    status: 'running',
  });
  const given = useGivenRecord(
    tuitionApi.subscriptions,
    {},
    route.params?.subscriptionId,
  );
  const offers = useRead(tuitionApi.autopayOffers, {}).data?.items ?? [];

  return (
    <Screen title={t('autopay')} read={subscriptions}>
      <PagedList
        read={subscriptions}
        given={given}
        empty={
          <EmptyState
            icon={RefreshCw}
            title={t('none')}
            hint={t(takesCards ? 'noneHint' : 'noCards')}
          />
        }
      >
        {subscription => <SubscriptionCard subscription={subscription} />}
      </PagedList>
      {takesCards && offers.length > 0 && (
        <Section title={t('offers')}>
          <Menu>
            {offers.map(({ enrollmentId, ...offer }) => (
              <MenuRow
                key={enrollmentId}
                title={namesOf(offer)}
                hint={t('perMonth', { amount: f.won(monthlyPrice(offer)) })}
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
