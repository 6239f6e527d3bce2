import {
  type Makeup,
  makeupDeadline,
  makeupsApi,
  seoulDay,
  startOf,
} from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { Button, ConfirmSheet, Row, useToast } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import { SessionLine } from './SessionLine';

interface Props {
  makeup: Makeup;
  /** A later request has been made for the same absence. */
  replaced: boolean;
}

/** What a family can still do about its request. */
export function FamilyActions({ makeup, replaced }: Props) {
  const t = useText(makeupsText);
  const f = useFormats();
  const toast = useToast();
  const navigation = useNavigation();
  const now = useNow();
  const { id, childId, childName, missedSessionId, status, target } = makeup;
  const [shown, setShown] = useState<Makeup>();
  const withdraw = useWrite(makeupsApi.withdraw, {
    onSuccess() {
      toast(t('withdrawnDone'));
      setShown(undefined);
    },
  });
  const deadline = makeupDeadline(makeup.missed.date);
  const inTime = seoulDay(now) <= deadline;
  const pending = status === 'pending';
  const booked = status === 'approved' && target && now < startOf(target);
  const pickSlot = () =>
    navigation.navigate('MakeupRequest', { childId, missedSessionId });

  return (
    <>
      {(pending || booked) && (
        <Row gap={10} align="stretch">
          <Button
            kind="secondary"
            flex={1}
            label={t('withdraw')}
            onPress={() => {
              withdraw.reset();
              setShown(makeup);
            }}
          />
          {pending && (
            <Button
              kind={target ? 'secondary' : 'primary'}
              flex={1.7}
              label={t(target ? 'changeSlot' : 'pickAnother')}
              onPress={pickSlot}
            />
          )}
        </Row>
      )}
      {makeup.withdrawnByFamily && inTime && !replaced && (
        <Button kind="secondary" label={t('requestAgain')} onPress={pickSlot} />
      )}
      {shown && (
        <ConfirmSheet
          title={t('withdrawTitle', { name: childName })}
          message={t(inTime ? 'withdrawHint' : 'withdrawForGood', {
            date: f.date(deadline),
          })}
          confirmLabel={t('withdraw')}
          action={withdraw}
          onConfirm={() =>
            withdraw.run({ id, targetSessionId: shown.targetSessionId })
          }
          onClose={() => setShown(undefined)}
        >
          {shown.target && <SessionLine kind="makeup" session={shown.target} />}
        </ConfirmSheet>
      )}
    </>
  );
}
