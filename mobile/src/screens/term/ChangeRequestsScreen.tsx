import {
  type AskingEntry,
  type ChangeRequest,
  changesApi,
  latestOf,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pause from 'lucide-react-native/icons/pause';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  Card,
  Divider,
  EmptyState,
  IconBox,
  Link,
  Loaded,
  Row,
  Screen,
  Stack,
  useToast,
  Text,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { termText } from '../../i18n/term';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { ReasonSheet } from '../tuition/ReasonSheet';
import { LeaveSheet, MoveSheet } from './ChangeSheets';
import { useRequestTitle } from './RequestNote';

interface Asked {
  entry: AskingEntry;
  request: ChangeRequest;
}

export function ChangeRequestsScreen({
  navigation,
  route,
}: ScreenProps<'ChangeRequests'>) {
  const t = useText(termText);
  const today = useToday();
  const read = useRead(changesApi.requests, { id: useAdminBranchId() });
  const [approving, setApproving] = useState<Asked>();
  const [declining, setDeclining] = useState<Asked>();
  const close = () => setApproving(undefined);
  const givenId = route.params?.enrollmentId;
  const isGiven = ({ id }: AskingEntry) => id === givenId;
  const { move, leave } = approving?.request ?? {};

  return (
    <Screen title={t('requests')} read={read}>
      <Loaded read={read} skeleton={[200, 200]}>
        {({ items }) => (
          <>
            {givenId !== undefined && !items.some(isGiven) && (
              <Callout tone="neutral" text={t('requestGone')} />
            )}
            {items.length === 0 && (
              <EmptyState
                icon={ArrowRightLeft}
                title={t('noRequests')}
                hint={t('noRequestsHint')}
                action={{
                  label: t('findFamily'),
                  onPress: () => navigation.navigate('Children'),
                }}
              />
            )}
            {[...items]
              .sort((a, b) => Number(isGiven(b)) - Number(isGiven(a)))
              .map(
                entry =>
                  entry.request && (
                    <RequestCard
                      key={entry.id}
                      entry={entry}
                      request={entry.request}
                      onApprove={setApproving}
                      onDecline={setDeclining}
                    />
                  ),
              )}
          </>
        )}
      </Loaded>
      {approving && move && (
        <MoveSheet
          entry={approving.entry}
          {...move}
          firstDay={latestOf(today, move.firstDay)}
          onDone={close}
          onClose={close}
        />
      )}
      {approving && leave && (
        <LeaveSheet
          entry={approving.entry}
          {...leave}
          onDone={close}
          onClose={close}
        />
      )}
      {declining && (
        <DeclineChangeSheet
          {...declining}
          onClose={() => setDeclining(undefined)}
        />
      )}
    </Screen>
  );
}

function RequestCard({
  onApprove,
  onDecline,
  ...asked
}: Asked & Record<'onApprove' | 'onDecline', (asked: Asked) => void>) {
  const t = useText(termText);
  const f = useFormats();
  const titleOf = useRequestTitle();
  const { navigate } = useNavigation();
  const { entry, request } = asked;
  const { id: enrollmentId, childName: name } = entry;
  return (
    <Card role="group" aria-label={name}>
      <Row gap={space.gap}>
        <IconBox
          size={40}
          icon={request.move ? ArrowRightLeft : Pause}
          fill={request.move ? 'blue' : 'yellow'}
        />
        <Stack grow gap={0}>
          <Text variant="title">{name}</Text>
          <Text variant="secondary">{`${entry.classTitle} · ${f.weekday(entry.weekday)} ${entry.startTime}`}</Text>
        </Stack>
      </Row>
      <Divider />
      <Stack gap={2}>
        <Text bold>{titleOf(request)}</Text>
        {request.note !== '' && (
          <Text color="muted">{`“${request.note}”`}</Text>
        )}
      </Stack>
      <Stack gap={0}>
        <Row align="stretch">
          <Button
            small
            kind="secondary"
            flex={1}
            label={t('decline')}
            name={t('declineFor', { name })}
            onPress={() => onDecline(asked)}
          />
          <Button
            small
            flex={2}
            label={t('approve')}
            name={t('approveFor', { name })}
            onPress={() => onApprove(asked)}
          />
        </Row>
        <Link
          label={t('otherTerms')}
          onPress={() =>
            navigate(request.move ? 'ChangeClass' : 'Leave', { enrollmentId })
          }
        />
      </Stack>
    </Card>
  );
}

function DeclineChangeSheet({
  entry,
  request,
  onClose,
}: Asked & { onClose(): void }) {
  const t = useText(termText);
  const titleOf = useRequestTitle();
  const toast = useToast();
  const decline = useWrite(changesApi.declineRequest, {
    onSuccess() {
      toast(t('declined'));
      onClose();
    },
  });
  return (
    <ReasonSheet
      title={t('decline')}
      message={t('declineMessage', { name: entry.childName })}
      hint={t('declineHint')}
      confirmLabel={t('decline')}
      action={decline}
      onConfirm={reason =>
        decline.run({ id: entry.id, requestId: request.id, reason })
      }
      onClose={onClose}
    >
      <Text bold>{titleOf(request)}</Text>
    </ReasonSheet>
  );
}
