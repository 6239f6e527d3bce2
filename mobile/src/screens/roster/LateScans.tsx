import {
  distinctName,
  editDraft,
  type RosterRow,
  seoulTime,
  showDraft,
} from '@hoopbell/domain';
import { Card, Segmented, Stack, Text } from '../../components';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { space } from '../../theme';
import { useDraft, useDraftUpdate } from './useRoster';

interface Props {
  sessionId: string;
  stored: RosterRow;
  at: string;
}

function LateScan({ sessionId, stored, at }: Props) {
  const t = useText(sessionsText);
  const update = useDraftUpdate(sessionId);
  const [row = stored] = showDraft([stored], useDraft(sessionId));
  const question = t('scannedLate', {
    name: distinctName(row) || t('formerMember'),
    time: seoulTime(at),
  });
  return (
    <Stack gap={space.chip}>
      <Text variant="secondary" bold color="warning">
        {question}
      </Text>
      <Segmented
        label={question}
        options={[
          { value: 'present', label: t('wasHere') },
          { value: 'absent', label: t('wasNotHere') },
        ]}
        value={row.lateScanAt ? undefined : (row.status ?? undefined)}
        onChange={status =>
          update(draft =>
            editDraft(draft, [stored], [{ childId: row.childId, status }]),
          )
        }
      />
    </Stack>
  );
}

/** Asks about each scan made after the session's end. The answers join the draft like any other mark. */
export function LateScans({
  sessionId,
  rows,
}: {
  sessionId: string;
  rows: RosterRow[];
}) {
  const scans = rows.flatMap(stored =>
    stored.lateScanAt ? { stored, at: stored.lateScanAt } : [],
  );
  if (scans.length === 0) return null;
  return (
    <Card tone="warning">
      {scans.map(scan => (
        <LateScan key={scan.stored.childId} sessionId={sessionId} {...scan} />
      ))}
    </Card>
  );
}
