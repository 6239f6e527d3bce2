import {
  childNames,
  groupsOf,
  type MoveEffects,
  shiftMonth,
} from '@hoopbell/domain';
import Bus from 'lucide-react-native/icons/bus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Callout, Card, Detail, Divider, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { termText } from '../../i18n/term';
import { fromTo } from './EffectsSheet';

/** The day, fees and seats of a change of class. Children on the same terms share a card. */
export function MoveLines({ moves, staying, seatsLeft }: MoveEffects) {
  const t = useText(termText);
  const f = useFormats();
  const needingConsent = moves.filter(move => move.autopay === 'needs_consent');
  const riders = moves.filter(move => move.rideEnds);
  return (
    <>
      <Card>
        {groupsOf(moves, move =>
          [move.firstDay, move.feeFrom, move.feeBefore, move.fee].join(),
        ).map((group, index) => {
          const [{ firstDay, feeFrom, feeBefore, fee }] = group;
          return (
            <Stack key={index} gap={4}>
              <Text bold>{childNames(group)}</Text>
              <Detail label={t('from')} value={f.day(firstDay)} />
              <Detail
                label={t('billedAsBefore', {
                  month: f.month(shiftMonth(feeFrom, -1)),
                })}
                value={t('unchanged')}
              />
              <Detail
                label={t('feeFrom', { month: f.month(feeFrom) })}
                value={fromTo(feeBefore, fee, f)}
              />
            </Stack>
          );
        })}
        <Divider />
        <Detail label={t('seatsAfter')} value={String(seatsLeft)} />
      </Card>
      {needingConsent.length > 0 ? (
        <Callout
          tone="warning"
          icon={RefreshCw}
          text={t('needs_consent', { names: childNames(needingConsent) })}
        />
      ) : (
        moves.some(move => move.autopay) && (
          <Callout tone="success" icon={RefreshCw} text={t('carried')} />
        )
      )}
      {riders.length > 0 && (
        <Callout
          tone="warning"
          icon={Bus}
          text={t('rideEnds', { names: childNames(riders) })}
        />
      )}
      {staying.length > 0 && (
        <Card tone="warning">
          <Text variant="label">{t('staying')}</Text>
          {groupsOf(staying, child => child.reason).map(group => (
            <Stack key={group[0].reason} gap={0}>
              <Text bold>{childNames(group)}</Text>
              <Text variant="secondary">{group[0].reason}</Text>
            </Stack>
          ))}
        </Card>
      )}
    </>
  );
}
