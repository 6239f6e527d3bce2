import { totalOf, usualLeavingSum } from '@hoopbell/domain';
import { useState } from 'react';
import { Button, Checkbox, Chips, Text, TextField } from '../../components';
import { useFormats, useText } from '../../i18n';
import { leavingText } from '../../i18n/leaving';
import { RefundArithmetic } from '../tuition/RefundArithmetic';
import { useLeavingEarly } from './useLeavingEarly';

/** The refund for the month under way, which a manager may change. */
export function LeavingEarly({
  month,
  editor,
}: ReturnType<typeof useLeavingEarly>) {
  const t = useText(leavingText);
  const f = useFormats();
  const [changing, setChanging] = useState(false);
  if (!month) return null;
  const { underWay, lines } = month;
  const unpaid = underWay.owed > 0;
  if (!editor && unpaid && usualLeavingSum(underWay) === 0)
    return (
      totalOf(lines) > 0 && (
        <Text color="muted">
          {t('askBranch', { month: f.month(underWay.month) })}
        </Text>
      )
    );

  return (
    <>
      <RefundArithmetic lines={lines} unpaid={unpaid} />
      {editor && !changing && (
        <Button
          small
          kind="secondary"
          label={t('change')}
          onPress={() => setChanging(true)}
        />
      )}
      {editor && changing && (
        <>
          <Text variant="label">{t('sessionsUsed')}</Text>
          <Chips
            label={t('sessionsUsed')}
            options={Array.from(
              { length: underWay.sessions.all + 1 },
              (_, value) => ({ value, label: String(value) }),
            )}
            value={editor.used}
            onChange={sessionsUsed => editor.change({ sessionsUsed })}
          />
          <Checkbox
            label={t('atFault')}
            checked={editor.academyAtFault}
            onChange={academyAtFault => editor.change({ academyAtFault })}
          >
            <Text>{t('atFault')}</Text>
          </Checkbox>
          <TextField
            label={t('sum')}
            value={editor.text}
            error={editor.error}
            onChangeText={typed => editor.change({ typed })}
            inputMode="numeric"
            selectTextOnFocus
          />
        </>
      )}
    </>
  );
}
