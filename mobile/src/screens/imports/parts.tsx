import { type ImportCounts, importsApi } from '@hoopbell/domain';
import Download from 'lucide-react-native/icons/download';
import { useWrite } from '../../api/useWrite';
import { Button, ConfirmSheet, Counter, Row, useToast } from '../../components';
import { useShareFile } from '../../hooks/useShareFile';
import { useText } from '../../i18n';
import { importsText } from '../../i18n/imports';
import type { Tone } from '../../theme';

// What the three steps of an import share.

export type Committed = ImportCounts & { id: string; problems: number };

export function useMadeText() {
  const t = useText(importsText);
  return ({ children, enrollments }: ImportCounts) =>
    `${t('childCount', { count: children })}, ${t('enrollmentCount', { count: enrollments })}`;
}

export function MadeCounters({
  counts,
  tone,
}: {
  counts: ImportCounts;
  tone: Tone;
}) {
  const t = useText(importsText);
  return (
    <Row align="stretch">
      {(['families', 'children', 'enrollments'] as const).map(kind => (
        <Counter key={kind} count={counts[kind]} label={t(kind)} tone={tone} />
      ))}
    </Row>
  );
}

export function ProblemRowsButton({
  id,
  count,
}: {
  id: string;
  count: number;
}) {
  const t = useText(importsText);
  const file = useShareFile(importsApi.problemRows);
  return (
    count > 0 && (
      <Button
        small
        kind="secondary"
        icon={Download}
        label={t('download', { count })}
        busy={file.pending}
        onPress={() => file.run({ id })}
      />
    )
  );
}

export function UndoImportSheet({
  committed,
  onUndone,
  onClose,
}: {
  committed: Committed;
  onUndone(): void;
  onClose(): void;
}) {
  const t = useText(importsText);
  const toast = useToast();
  const madeIn = useMadeText();
  const undo = useWrite(importsApi.undo, {
    onSuccess() {
      toast(t('undone'));
      onUndone();
    },
  });
  return (
    <ConfirmSheet
      title={t('undoTitle')}
      message={t('undoMessage', { made: madeIn(committed) })}
      confirmLabel={t('undoConfirm')}
      action={undo}
      onConfirm={() => undo.run({ id: committed.id })}
      onClose={onClose}
    />
  );
}
