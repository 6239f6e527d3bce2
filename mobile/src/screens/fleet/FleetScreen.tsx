import { fleetApi, shuttleWords, type Stop } from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useRead } from '../../api/useRead';
import {
  Badge,
  EmptyState,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useLanguage, useText } from '../../i18n';
import { fleetText } from '../../i18n/fleet';
import { ridesText } from '../../i18n/rides';
import type { ScreenProps } from '../../navigation/routes';

export function FleetScreen({ navigation }: ScreenProps<'Fleet'>) {
  const t = useText(fleetText);
  const family = useText(ridesText);
  const word = shuttleWords(useLanguage());
  const fleet = useRead(fleetApi.fleet, { id: useAdminBranchId() });
  const addVan = () => navigation.navigate('Van', {});
  const retired = (record: Stop) =>
    record.retired && <Badge label={t('retired')} />;

  return (
    <Screen title={t('fleet')} read={fleet}>
      <Loaded read={fleet} skeleton={[64, 170, 280]}>
        {({ vans, stops }) =>
          vans.length === 0 ? (
            <EmptyState
              icon={Bus}
              title={t('noVans')}
              hint={t('noVansHint')}
              action={{ label: t('addVan'), onPress: addVan }}
            />
          ) : (
            <>
              <Menu>
                <MenuRow
                  icon={Users}
                  fill="blue"
                  title={family('usual')}
                  hint={t('usualHint')}
                  onPress={() => navigation.navigate('UsualRides')}
                />
                <MenuRow
                  icon={ClipboardList}
                  fill="green"
                  title={word('record')}
                  hint={`${t('pdf')} · ${t('xlsx')}`}
                  onPress={() => navigation.navigate('VanRecord', {})}
                />
              </Menu>
              <Section title={t('vans')}>
                <Menu>
                  {vans.map(van => (
                    <MenuRow
                      key={van.id}
                      icon={Bus}
                      fill={van.retired ? 'white' : 'orange'}
                      title={van.name}
                      hint={[t('seatCount', { count: van.seats }), van.plate]
                        .filter(Boolean)
                        .join(' · ')}
                      trailing={retired(van)}
                      onPress={() =>
                        navigation.navigate('Van', { vanId: van.id })
                      }
                    />
                  ))}
                  <MenuRow icon={Plus} title={t('addVan')} onPress={addVan} />
                </Menu>
              </Section>
              <Section title={t('stops')}>
                <Menu>
                  {stops.map(stop => (
                    <MenuRow
                      key={stop.id}
                      icon={MapPin}
                      fill={stop.retired ? 'white' : 'yellow'}
                      title={stop.name}
                      trailing={retired(stop)}
                      onPress={() =>
                        navigation.navigate('Stop', { stopId: stop.id })
                      }
                    />
                  ))}
                  <MenuRow
                    icon={Plus}
                    title={t('addStop')}
                    onPress={() => navigation.navigate('Stop', {})}
                  />
                </Menu>
              </Section>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
