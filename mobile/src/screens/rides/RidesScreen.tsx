import {
  journeyKey,
  journeysOf,
  ridesApi,
  scheduleHorizon,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import { useRead } from '../../api/useRead';
import {
  Callout,
  Chips,
  EmptyState,
  Loaded,
  NoChildren,
  Screen,
  Section,
  Stepper,
} from '../../components';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useToday } from '../../hooks/useNow';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { ridesText } from '../../i18n/rides';
import type { ScreenProps } from '../../navigation/routes';
import { JourneyCard } from './JourneyCard';
import { UsualRideCard } from './UsualRideCard';

/** A family's shuttle page: one child's trips on any day, and their usual rides. */
export function RidesScreen({ navigation, route }: ScreenProps<'Rides'>) {
  const t = useText(ridesText);
  const common = useText(commonText);
  const today = useToday();
  const { children, child } = useChosenChild();
  const { childId = child?.id, date = today } = route.params ?? {};
  const trips = useRead(
    ridesApi.ofChild,
    childId ? { id: childId, date } : null,
  );
  const usual = useRead(ridesApi.ofFamily, {});
  const rides =
    usual.data?.items.filter(ride => ride.childId === childId) ?? [];

  return (
    <Screen title={t('shuttle')} read={childId ? trips : children}>
      <Loaded read={children}>
        {({ items: family }) =>
          family.length === 0 ? (
            <NoChildren />
          ) : (
            <>
              <Chips
                label={common('children')}
                options={family.map(({ id, name }) => ({
                  value: id,
                  label: name,
                }))}
                value={childId}
                onChange={id => navigation.setParams({ childId: id })}
              />
              <Stepper
                unit="day"
                value={date}
                last={scheduleHorizon(today)}
                onChange={day => navigation.setParams({ date: day })}
              />
              <Loaded read={trips} skeleton={[240]}>
                {({ items }) =>
                  items.length === 0 ? (
                    <Callout tone="neutral" icon={Bus} text={t('noRide')} />
                  ) : (
                    journeysOf(items).map(journey => (
                      <JourneyCard
                        key={journeyKey(journey[0])}
                        journey={journey}
                      />
                    ))
                  )
                }
              </Loaded>
              <Section title={t('usual')}>
                <Loaded read={usual} skeleton={[160]}>
                  {() =>
                    rides.length === 0 ? (
                      <EmptyState
                        icon={Bus}
                        title={t('noClasses')}
                        hint={t('noClassesHint')}
                      />
                    ) : (
                      rides.map(ride => (
                        <UsualRideCard key={ride.enrollmentId} ride={ride} />
                      ))
                    )
                  }
                </Loaded>
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
