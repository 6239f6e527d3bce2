import { absenceApi, type ComingSession, startOf } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { useWriteForm } from '../../api/useWriteForm';
import {
  Button,
  Callout,
  ConfirmSheet,
  Link,
  Text,
  useToast,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';
import { ReasonField } from './ReasonField';
import { useNotComing } from './useNotComing';
import { WithdrawEffect } from './WithdrawEffect';

interface Props {
  childId: string;
  name: string;
  session: ComingSession & { shuttle?: boolean };
  /** Leaves out the way to the screen for several days, for that screen itself. */
  single?: boolean;
  /** Its share of a row. */
  flex?: number;
}

/** Says that a child can't come, or takes that back. It goes when the class starts. */
export function CantComeButton({
  childId,
  name,
  session,
  single,
  flex,
}: Props) {
  const t = useText(absencesText);
  const f = useFormats();
  const toast = useToast();
  const navigation = useNavigation();
  const notComing = useNotComing();
  const now = useNow();
  const [asking, setAsking] = useState(false);
  // A sheet keeps the session that it opened on, though Home moves on to the next.
  const [shown, setShown] = useState(session);
  const place = { id: shown.sessionId, childId, date: shown.date };

  const onClose = () => setAsking(false);
  const tell = useWriteForm(
    absenceApi.tell,
    { ...place, reason: '' },
    (): void => {
      toast(t('told'));
      onClose();
      tell.form.reset();
    },
    { toInput: values => ({ ...values, ...place }) },
  );
  const withdraw = useWrite(absenceApi.withdraw, {
    onSuccess() {
      toast(t('withdrawn', { name }));
      onClose();
    },
  });

  const label = t(session.absenceNotice ? 'canCome' : 'cantCome');
  const sheet = {
    kind: 'primary',
    message: `${shown.title} · ${f.day(shown.date)} ${shown.startTime}`,
    onClose,
  } as const;
  const severalDays = !single && (
    <Link
      label={t('away')}
      onPress={() => {
        onClose();
        navigation.navigate('Away', { childId });
      }}
    />
  );

  return (
    <>
      {now < startOf(session) && (
        <Button
          small
          kind="secondary"
          flex={flex}
          label={label}
          name={`${label}: ${single ? f.day(session.date) : name}`}
          onPress={() => {
            setShown(session);
            tell.dismissError();
            withdraw.reset();
            setAsking(true);
          }}
        />
      )}
      {asking && !shown.absenceNotice && (
        <ConfirmSheet
          {...sheet}
          title={t('tellTitle', { name })}
          confirmLabel={t('tell')}
          action={tell}
          onConfirm={tell.submit}
        >
          <ReasonField control={tell.control} name="reason" />
          {shown.makeup ? (
            <Callout tone="warning" text={t('makeupAtStake')} />
          ) : (
            <Text variant="secondary">
              {shown.shuttle && `${t('noRide', { name })} `}
              {t('effect')}
            </Text>
          )}
          {severalDays}
        </ConfirmSheet>
      )}
      {asking && shown.absenceNotice && (
        <ConfirmSheet
          {...sheet}
          title={t('withdrawTitle', { name })}
          confirmLabel={t('withdraw')}
          action={withdraw}
          onConfirm={() => withdraw.run(place)}
        >
          <Callout tone="neutral" text={notComing(shown.absenceNotice)} />
          <WithdrawEffect
            childId={childId}
            name={name}
            sessionId={shown.sessionId}
          />
          {severalDays}
        </ConfirmSheet>
      )}
    </>
  );
}
