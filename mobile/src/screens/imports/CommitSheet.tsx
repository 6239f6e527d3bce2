import {
  type ImportPreview,
  importsApi,
  monthOf,
  startMonths,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Callout,
  ConfirmSheet,
  LiveText,
  Segmented,
  Stack,
  Text,
} from '../../components';
import { useToday } from '../../hooks/useNow';
import { useShown } from '../../hooks/useShown';
import { useFormats, useText } from '../../i18n';
import { importsText } from '../../i18n/imports';
import { type Committed, MadeCounters } from './parts';

interface Props {
  preview: ImportPreview;
  onCommitted(committed: Committed): void;
  onClose(): void;
}

export function CommitSheet({ preview, onCommitted, onClose }: Props) {
  const t = useText(importsText);
  const f = useFormats();
  const today = useToday();
  const [billFrom, setBillFrom] = useState(preview.billFrom);
  const commit = useWrite(importsApi.commit, {
    onSuccess: (made): void => onCommitted({ ...made, id, problems }),
  });
  const { id, making, digest, rows } = useShown(preview, commit.error);
  const problems = rows.filter(row => row.result === 'problem').length;

  return (
    <ConfirmSheet
      kind="primary"
      title={t('confirmTitle')}
      message={t('confirmMessage')}
      confirmLabel={t('import')}
      action={commit}
      onConfirm={() =>
        commit.run({ id, billFrom, shown: digest, consent: true })
      }
      onClose={onClose}
    >
      <MadeCounters counts={making} tone="info" />
      {making.enrollments > 0 && (
        <Stack gap={6}>
          <Text variant="label" aria-hidden>
            {t('billFrom')}
          </Text>
          <Segmented
            label={t('billFrom')}
            options={startMonths(today).map(value => ({
              value,
              label: f.month(value),
            }))}
            value={billFrom}
            onChange={setBillFrom}
          />
          <LiveText variant="secondary" color="ink">
            {t(billFrom > monthOf(today) ? 'billsLater' : 'billsNow', {
              month: f.month(billFrom),
              amount: f.won(making.monthlyFees),
            })}
          </LiveText>
        </Stack>
      )}
      {making.withoutClass > 0 && (
        <Callout
          tone="warning"
          text={t('withoutClass', { count: making.withoutClass })}
        />
      )}
      {problems > 0 && (
        <Callout tone="warning" text={t('leftBehind', { count: problems })} />
      )}
      {making.families > 0 && <Text variant="secondary">{t('consent')}</Text>}
    </ConfirmSheet>
  );
}
