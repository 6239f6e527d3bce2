import {
  notRidingText,
  type Rider,
  type Run,
  type RunAlert,
} from '@hoopbell/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Row, Text, Touch } from '../../components';
import { useLanguage, useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import { type Color, colors, space } from '../../theme';
import { CareFlags } from '../care/CareFlags';
import { useCareNote } from '../care/CareNotes';
import { RiderButtons } from './RiderButtons';
import type { RunControls } from './runSheet';

export interface RiderRowProps
  extends Rider, RunControls, Pick<Run, 'direction'> {
  alert: RunAlert['kind'] | undefined;
  unsent: boolean;
  locked: boolean;
}

function GotOffLine({ childId, metBy }: RiderRowProps) {
  const t = useText(runsText);
  const alone = useCareNote(childId)?.mustBeMet === false;
  return (
    <Text variant="secondary">
      {metBy ? t('metBy', { name: metBy }) : t(alone ? 'walked' : 'got_off')}
    </Text>
  );
}

/** The one thing about a rider that matters now. */
function RiderLine(rider: RiderRowProps) {
  const t = useText(runsText);
  const language = useLanguage();
  const { childId, direction, state, reason, alert } = rider;
  const stress = (color: Color, text: string) => (
    <Text variant="secondary" bold color={color}>
      {text}
    </Text>
  );

  if (alert) return stress('danger', t(alert));
  if (state === 'no_show') return stress('danger', t(`noShow_${direction}`));
  if (state === 'returned')
    return stress(
      'warning',
      rider.metBy ? t('returnedTo', { name: rider.metBy }) : t(state),
    );
  if (state === 'aboard' && rider.notMetAt)
    return stress('danger', t('staysAboard'));
  if (state === 'got_off' && direction === 'home')
    return <GotOffLine {...rider} />;
  if (state === 'not_riding')
    return (
      <Text variant="secondary">
        {reason && notRidingText(reason, language, rider.absenceReason)}
      </Text>
    );
  return (
    <>
      {reason !== null && stress('warning', notRidingText(reason, language))}
      {state === 'waiting' &&
        rider.missing &&
        stress('danger', t('not_marked'))}
      {!rider.planned && stress('warning', t('onTheSpot'))}
      {rider.planned && !rider.sessionId && stress('warning', t('classOff'))}
      <CareFlags childId={childId} healthOnly={direction === 'to_class'} />
    </>
  );
}

export const RiderRow = memo((rider: RiderRowProps) => {
  const t = useText(runsText);
  const { childId, name, state, unsent, locked, onOpen } = rider;
  const idle = state === 'not_riding';
  return (
    <Row style={styles.row}>
      {unsent && (
        <View
          accessible
          role="img"
          aria-label={t('unsent')}
          style={styles.unsent}
        />
      )}
      <Touch
        onPress={() => onOpen({ kind: 'rider', childId })}
        style={styles.name}
      >
        <Text bold color={idle ? 'muted' : 'ink'}>
          {name}
        </Text>
        <RiderLine {...rider} />
      </Touch>
      {idle ? (
        <Badge label={t('not_riding')} />
      ) : (
        !locked && <RiderButtons {...rider} />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.gutter,
    paddingVertical: 7,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  unsent: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    width: 6,
    backgroundColor: colors.yellow,
  },
  name: { flex: 1 },
});
