import {
  absenceApi,
  type ComingSession,
  scheduleHorizon,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  ConfirmSheet,
  Link,
  Menu,
  MenuRow,
  Section,
  useToast,
} from '../../components';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { absencesText } from '../../i18n/absences';
import { CantComeButton } from './CantComeButton';
import { WithdrawEffect } from './WithdrawEffect';

interface Props {
  childId: string;
  name: string;
  sessions: ComingSession[];
}

/** The sessions that the family has already told of, each with its way back. */
export function ToldSessions({ childId, name, sessions }: Props) {
  const t = useText(absencesText);
  const f = useFormats();
  const toast = useToast();
  const today = useToday();
  const [asking, setAsking] = useState(false);
  const withdrawAll = useWrite(absenceApi.withdrawDays, {
    onSuccess() {
      toast(t('withdrawn', { name }));
      setAsking(false);
    },
  });
  if (sessions.length === 0) return null;

  return (
    <Section title={t('alreadyTold')}>
      <Menu>
        {sessions.map(session => (
          <MenuRow
            key={session.sessionId}
            title={`${f.day(session.date)} · ${session.startTime}`}
            hint={[session.title, session.absenceNotice?.reason]
              .filter(Boolean)
              .join(' · ')}
            trailing={
              <CantComeButton
                single
                childId={childId}
                name={name}
                session={session}
              />
            }
          />
        ))}
      </Menu>
      {sessions.length > 1 && (
        <Link label={t('withdrawAll')} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <ConfirmSheet
          kind="primary"
          title={t('withdrawTitle', { name })}
          message={t('withdrawAllMessage', { count: sessions.length })}
          confirmLabel={t('withdraw')}
          action={withdrawAll}
          onConfirm={() =>
            withdrawAll.run({
              id: childId,
              firstDay: today,
              lastDay: scheduleHorizon(today),
            })
          }
          onClose={() => setAsking(false)}
        >
          <WithdrawEffect childId={childId} name={name} />
        </ConfirmSheet>
      )}
    </Section>
  );
}
