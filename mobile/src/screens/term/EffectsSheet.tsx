import { childNames, type Effects, type Formats } from '@hoopbell/domain';
import type { ComponentProps, ReactNode } from 'react';
import type { Read } from '../../api/useRead';
import {
  Callout,
  Card,
  ConfirmSheet,
  Detail,
  Divider,
  Skeleton,
  Stack,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { termText } from '../../i18n/term';

interface Props<E> extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'children'
> {
  read: Read<E>;
  /** What is still to be chosen, on which the effects depend. */
  choice?: ReactNode;
  onConfirm(shownEffects: string): void;
  children?(effects: E): ReactNode;
}

/** A sheet that confirms nothing until it can say what happens to seats and money. */
export function EffectsSheet<E extends Effects>({
  read,
  choice,
  action,
  onConfirm,
  children,
  ...sheet
}: Props<E>) {
  const { data: effects } = read;
  const error = action?.error ?? read.error;
  return (
    <ConfirmSheet
      kind="primary"
      {...sheet}
      action={{ pending: effects ? Boolean(action?.pending) : !error, error }}
      onConfirm={() => (effects ? onConfirm(effects.digest) : read.refetch())}
    >
      {choice}
      {effects && children?.(effects)}
      {effects && <EffectLines {...effects} />}
      {!effects && !error && <Skeleton heights={[96]} />}
    </ConfirmSheet>
  );
}

export const fromTo = (before: number, after: number, f: Formats) =>
  [...new Set([before, after])].map(f.won).join(' → ');

function EffectLines({
  invoices,
  creditChange,
  slotsLost,
  seatsOffered,
}: Effects) {
  const t = useText(termText);
  const f = useFormats();
  return (
    <>
      {invoices.length === 0 ? (
        <Text variant="secondary">{t('noInvoiceChanges')}</Text>
      ) : (
        <Card tone="neutral" role="group" aria-label={t('invoices')}>
          {invoices.map((line, index) => (
            <Stack key={index} gap={2}>
              <Text variant="label">{`${line.childName} · ${f.month(line.month)}`}</Text>
              {line.billed !== line.billedBefore && (
                <Detail
                  label={t('billed')}
                  value={fromTo(line.billedBefore, line.billed, f)}
                />
              )}
              {line.owed !== line.owedBefore && (
                <Detail
                  label={t('toPay')}
                  value={fromTo(line.owedBefore, line.owed, f)}
                />
              )}
            </Stack>
          ))}
          {creditChange !== 0 && (
            <>
              <Divider />
              <Detail
                total
                label={t(creditChange > 0 ? 'creditGained' : 'creditUsed')}
                value={f.won(Math.abs(creditChange))}
              />
            </>
          )}
        </Card>
      )}
      {slotsLost.length > 0 && (
        <Stack gap={4}>
          <Text variant="label">{t('slotsLost')}</Text>
          <Text color="muted">
            {slotsLost
              .map(slot => `${slot.childName} · ${f.day(slot.date)}`)
              .join('\n')}
          </Text>
        </Stack>
      )}
      {seatsOffered.length > 0 && (
        <Callout
          tone="warning"
          text={t('seatsOffered', { names: childNames(seatsOffered) })}
        />
      )}
    </>
  );
}
