import {
  type ChangeRequest,
  changesApi,
  type EnrollmentEntry,
  monthRange,
  sentences,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { ConfirmSheet, useToast, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { termText } from '../../i18n/term';
import { ChangeNote } from './ChangeNote';

export function useRequestTitle() {
  const t = useText(termText);
  const f = useFormats();
  return ({ move, leave }: ChangeRequest) =>
    sentences(
      move &&
        t('askedMove', { title: move.classTitle, date: f.date(move.firstDay) }),
      leave && t('askedLeave', { months: monthRange(leave, f) }),
    );
}

/** An enrollment's request, if it has one: waiting, or declined with the reason. */
export function RequestNote({
  entry: { id, request },
  byStaff,
}: {
  entry: EnrollmentEntry;
  byStaff: boolean;
}) {
  const t = useText(termText);
  const titleOf = useRequestTitle();
  const toast = useToast();
  const { navigate } = useNavigation();
  const [withdrawing, setWithdrawing] = useState<ChangeRequest>();
  const withdraw = useWrite(changesApi.withdrawRequest, {
    onSuccess() {
      toast(t('withdrawn'));
      setWithdrawing(undefined);
    },
  });
  const dismiss = useWrite(changesApi.withdrawRequest, {
    onError: error => toast(error.message, 'failure'),
  });

  return (
    <>
      {request &&
        (request.declineReason === null ? (
          <ChangeNote
            icon={Clock}
            tone="warning"
            title={titleOf(request)}
            hint={byStaff ? request.note : t('awaitsBranch')}
            action={
              byStaff
                ? {
                    label: t('answer'),
                    onPress: () =>
                      navigate('ChangeRequests', { enrollmentId: id }),
                  }
                : {
                    label: t('withdraw'),
                    onPress: () => setWithdrawing(request),
                  }
            }
          />
        ) : (
          <ChangeNote
            icon={CircleX}
            tone="danger"
            title={titleOf(request)}
            hint={t('declinedFor', { reason: request.declineReason })}
            action={
              !byStaff && {
                label: t('dismiss'),
                busy: dismiss.pending,
                onPress: () => dismiss.run({ id, requestId: request.id }),
              }
            }
          />
        ))}
      {withdrawing && (
        <ConfirmSheet
          title={t('withdraw')}
          message={t('withdrawMessage')}
          confirmLabel={t('withdraw')}
          action={withdraw}
          onConfirm={() => withdraw.run({ id, requestId: withdrawing.id })}
          onClose={() => setWithdrawing(undefined)}
        >
          <Text bold>{titleOf(withdrawing)}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}
