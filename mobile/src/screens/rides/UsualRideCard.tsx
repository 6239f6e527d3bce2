import { isAskedAbout, type Output, ridesApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  Card,
  ErrorCallout,
  IconBox,
  Row,
  Stack,
  Text,
  useToast,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { ridesText } from '../../i18n/rides';
import { space } from '../../theme';
import { useRideLines } from './useRideLines';

export function UsualRideCard({
  ride,
}: {
  ride: Output<typeof ridesApi.ofFamily>['items'][number];
}) {
  const { enrollmentId, request } = ride;
  const t = useText(ridesText);
  const f = useFormats();
  const toast = useToast();
  const navigation = useNavigation();
  const lines = useRideLines();
  const withdraw = useWrite(ridesApi.withdraw, {
    onSuccess: () => toast(t('withdrawn')),
  });
  const waits = isAskedAbout(ride);
  const rides = Boolean(ride.toClass ?? ride.home);
  const asking = rides ? 'askChange' : 'ask';

  return (
    <Card role="group" aria-label={`${ride.childName}, ${ride.title}`}>
      <Row gap={space.gap} align="flex-start">
        <IconBox icon={Bus} fill={rides ? 'orange' : 'white'} />
        <Stack grow gap={0}>
          <Text variant="title">{ride.title}</Text>
          <Text variant="secondary">
            {f.longWeekday(ride.weekday)} {ride.startTime}–{ride.endTime}
          </Text>
        </Stack>
      </Row>
      <Text color={rides ? 'ink' : 'muted'}>{lines.plan(ride)}</Text>
      {ride.needsReview && (
        <Callout tone="warning" text={t('timesToConfirm')} />
      )}
      {request &&
        (request.declineReason === null ? (
          <Callout
            tone="info"
            text={`${t('asked')}\n${lines.request(request)}`}
          />
        ) : (
          <Callout
            tone="warning"
            text={t('declined', { reason: request.declineReason })}
          />
        ))}
      <ErrorCallout error={withdraw.error} />
      {ride.mayAsk && (
        <Row align="stretch">
          {request && (
            <Button
              small
              kind="secondary"
              flex={1}
              label={t(waits ? 'withdraw' : 'dismiss')}
              busy={withdraw.pending}
              onPress={() => withdraw.run({ id: enrollmentId })}
            />
          )}
          <Button
            small
            flex={2}
            kind={rides || waits ? 'secondary' : 'primary'}
            label={t(waits ? 'editRequest' : asking)}
            onPress={() => navigation.navigate('RideRequest', { enrollmentId })}
          />
        </Row>
      )}
    </Card>
  );
}
