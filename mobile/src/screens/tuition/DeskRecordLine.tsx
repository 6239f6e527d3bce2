import {
  type Correction,
  type DeskRecord,
  seoulDay,
  signedAmount,
} from '@hoopbell/domain';
import { Button, Callout, Detail, Stack, Text } from '../../components';
import { useFormats, useLanguage, useText } from '../../i18n';
import { correctionsText } from '../../i18n/corrections';
import { useTuitionWords } from '../../i18n/tuition';
import { space } from '../../theme';

/** "21 January 2027 · Moved away · Han Sangwoo" */
function useSignature({ createdAt, reason, recordedBy }: Correction) {
  const f = useFormats();
  return [f.fullDate(seoulDay(createdAt)), reason, recordedBy]
    .filter(Boolean)
    .join(' · ');
}

export function CorrectionNote({ correction }: { correction: Correction }) {
  const t = useText(correctionsText);
  const signature = useSignature(correction);
  return <Callout tone="neutral" text={t('mistake', { signature })} />;
}

interface Props {
  label: string;
  record: DeskRecord;
  /** What it adds to the invoice, where that is not minus its amount. */
  by?: number;
  undo?: { label: string; busy?: boolean; onPress(): void };
}

/** A refund, adjustment or write-off, with the correction that undid it or the way to undo it. */
export function DeskRecordLine({
  label,
  record,
  by = -record.amount,
  undo,
}: Props) {
  const word = useTuitionWords();
  const language = useLanguage();
  const amount = useFormats().won(Math.abs(record.amount));
  return (
    <Stack gap={space.chip}>
      <Stack gap={2}>
        <Detail
          label={label}
          value={
            record.undone
              ? `${amount} · ${word('undone')}`
              : signedAmount(by, language)
          }
        />
        <Text variant="secondary">{useSignature(record)}</Text>
      </Stack>
      {record.undone && <CorrectionNote correction={record.undone} />}
      {!record.undone && undo && (
        <Button
          small
          kind="secondary"
          name={`${undo.label}: ${amount}`}
          {...undo}
        />
      )}
    </Stack>
  );
}
