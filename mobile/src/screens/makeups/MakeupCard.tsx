import { type Makeup, seoulDay, slotLostText } from '@hoopbell/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Callout,
  Card,
  Divider,
  Row,
  Stack,
  Text,
} from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { makeupsText } from '../../i18n/makeups';
import { space } from '../../theme';
import { MakeupBadge } from './MakeupBadge';
import { SessionLine } from './SessionLine';

/** Why a request did not simply go through. */
function Setback({ makeup }: { makeup: Makeup }) {
  const t = useText(makeupsText);
  const language = useLanguage();
  const { status, declineReason: reason, slotLost } = makeup;
  if (status === 'withdrawn')
    return (
      <Callout
        tone="neutral"
        text={t(
          makeup.withdrawnByFamily ? 'withdrawnByFamily' : 'withdrawnWhy',
        )}
      />
    );
  if (reason)
    return <Callout tone="neutral" text={t('declinedBecause', { reason })} />;
  if (makeup.turnedDownReason)
    return (
      <Callout
        tone="warning"
        text={t('anotherAsked', { reason: makeup.turnedDownReason })}
      />
    );
  return (
    slotLost && (
      <Callout tone="warning" text={slotLostText(slotLost, language)} />
    )
  );
}

interface Props {
  makeup: Makeup;
  /** Adds what a decision needs: who asked, and the seats left. */
  forStaff?: boolean;
  /** Takes the place of the status. */
  corner?: ReactNode;
  children?: ReactNode;
}

export function MakeupCard({ makeup, forStaff, corner, children }: Props) {
  const t = useText(makeupsText);
  const f = useFormats();
  const { childName, missed, target, note } = makeup;
  const date = f.shortDate(seoulDay(makeup.createdAt));
  const showsSeats = forStaff && makeup.status === 'pending';
  return (
    <Card>
      <Row gap={space.gap}>
        <Avatar name={childName} size={36} />
        <Row grow wrap spread gap={4}>
          <Stack gap={0} style={styles.names}>
            <Text variant="title">{childName}</Text>
            <Text variant="secondary">
              {forStaff
                ? `${makeup.parentName} · ${date}`
                : t('requestedOn', { date })}
            </Text>
          </Stack>
          {!corner && <MakeupBadge makeup={makeup} />}
        </Row>
        {corner}
      </Row>
      <Divider />
      <SessionLine kind="missed" session={missed} />
      {target && (
        <SessionLine
          kind="makeup"
          session={target}
          seatsLeft={showsSeats ? target.seatsLeft : undefined}
        />
      )}
      {Boolean(note) && <Text color="muted">“{note}”</Text>}
      <Setback makeup={makeup} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ names: { maxWidth: '100%' } });
