import { waitlistApi } from '@hoopbell/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useRead } from '../../api/useRead';
import {
  Badge,
  Card,
  EmptyState,
  Icon,
  Loaded,
  Row,
  Screen,
  Text,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { waitlistText } from '../../i18n/waitlist';
import type { ScreenProps } from '../../navigation/routes';
import { ClassSummary } from '../enrollment/ClassSummary';

export function WaitlistsScreen({ navigation }: ScreenProps<'Waitlists'>) {
  const t = useText(waitlistText);
  const read = useRead(waitlistApi.ofBranch, { id: useAdminBranchId() });
  return (
    <Screen title={t('title')} read={read}>
      <Loaded read={read} skeleton={[44, 124, 124]}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Hourglass}
              title={t('noneFull')}
              hint={t('noneFullHint')}
            />
          ) : (
            <>
              <Text color="muted">{t('intro')}</Text>
              {items.map(each => (
                <Card
                  key={each.id}
                  onPress={() =>
                    navigation.navigate('Waitlist', { classId: each.id })
                  }
                >
                  <ClassSummary academyClass={each} />
                  <Row spread>
                    {each.waiting > 0 ? (
                      <Badge
                        fill="yellow"
                        icon={Hourglass}
                        label={t('waiting', { count: each.waiting })}
                      />
                    ) : (
                      <Text variant="secondary">{t('nobody')}</Text>
                    )}
                    <Icon glyph={ChevronRight} />
                  </Row>
                </Card>
              ))}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
