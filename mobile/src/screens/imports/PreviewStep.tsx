import {
  type ImportPreview,
  type ImportRow,
  ROW_RESULTS,
} from '@hoopbell/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import type { Read } from '../../api/useRead';
import {
  Button,
  Callout,
  Counter,
  FormFooter,
  IconButton,
  Menu,
  Row,
  Screen,
  Section,
} from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { importsText } from '../../i18n/imports';
import { useBranchClasses } from '../children/useChildren';
import { ClassNameSheet } from './ClassNameSheet';
import { ColumnsSheet } from './ColumnsSheet';
import { CommitSheet } from './CommitSheet';
import { MendSheet } from './MendSheet';
import { HowItIsRead, Obstacles } from './Obstacles';
import { type Committed, ProblemRowsButton } from './parts';
import { PreviewRow, RESULT_LOOKS } from './PreviewRow';
import { type Preview, usePreview } from './usePreview';
import type { Upload } from './useUpload';

export type OpenSheet =
  | { kind: 'row'; row: ImportRow }
  | { kind: 'class'; className: ImportPreview['classNames'][number] }
  | { kind: 'columns' | 'commit' };

interface Props {
  read: Read;
  data: ImportPreview;
  upload: Upload;
  onCommitted(committed: Committed): void;
}

export function PreviewStep({ read, data, upload, onCommitted }: Props) {
  const t = useText(importsText);
  const common = useText(commonText);
  const preview = usePreview(data, upload);
  const { labelsOf } = useBranchClasses();
  const { id, countOf, shownRows, showMore } = preview;
  const [sheet, open] = useState<OpenSheet>();
  const count = countOf('new');

  return (
    <Screen
      title={t('preview')}
      subtitle={t('previewHint', { count: data.rows.length })}
      read={read}
      actions={
        <IconButton
          icon={FileSpreadsheet}
          label={t('otherFile')}
          onPress={upload.chooseFile}
        />
      }
      footer={
        <FormFooter
          error={upload.error}
          label={count > 0 ? t('importRows', { count }) : t('nothingNew')}
          disabled={count === 0}
          busy={upload.pending}
          onPress={() => open({ kind: 'commit' })}
        />
      }
    >
      <ResultCounters preview={preview} />
      <WholeFile preview={preview} open={open} />
      <Section title={t('rows')}>
        {shownRows.length > 0 ? (
          <Menu>
            {shownRows.map(row => (
              <PreviewRow
                key={row.key}
                row={row}
                classes={labelsOf(row.classIds)}
                onPress={() => open({ kind: 'row', row })}
              />
            ))}
          </Menu>
        ) : (
          <Callout tone="neutral" text={t('noRows')} />
        )}
        {showMore && (
          <Button
            kind="secondary"
            label={common('showMore')}
            onPress={showMore}
          />
        )}
        <ProblemRowsButton id={id} count={countOf('problem')} />
      </Section>

      <PreviewSheet
        sheet={sheet}
        preview={preview}
        data={data}
        upload={upload}
        onCommitted={onCommitted}
        onClose={() => open(undefined)}
      />
    </Screen>
  );
}

export function ResultCounters({ preview }: { preview: Preview }) {
  const t = useText(importsText);
  return (
    <Row align="stretch">
      {ROW_RESULTS.map(result => (
        <Counter
          key={result}
          count={preview.countOf(result)}
          label={t(result)}
          tone={RESULT_LOOKS[result].tone}
          selected={result === preview.filter}
          onPress={() => preview.toggleFilter(result)}
        />
      ))}
    </Row>
  );
}

/** How the file is read, and what holds many of its rows back. */
export function WholeFile({
  preview,
  open,
}: {
  preview: Preview;
  open(sheet: OpenSheet): void;
}) {
  const t = useText(importsText);
  const { layout } = preview;
  return (
    <>
      {Boolean(layout?.skippedSheets.length) && (
        <Callout
          tone="neutral"
          text={t('sheetsSkipped', {
            names: layout?.skippedSheets.join(', ') ?? '',
          })}
        />
      )}
      <Obstacles preview={preview} open={open} />
      <HowItIsRead preview={preview} open={open} />
    </>
  );
}

export function PreviewSheet({
  sheet,
  preview,
  data,
  upload,
  onCommitted,
  onClose,
}: Omit<Props, 'read'> & {
  sheet?: OpenSheet;
  preview: Preview;
  onClose(): void;
}) {
  const { id, layout } = preview;
  return (
    <>
      {sheet?.kind === 'row' && (
        <MendSheet importId={id} row={sheet.row} onClose={onClose} />
      )}
      {sheet?.kind === 'class' && (
        <ClassNameSheet
          preview={preview}
          className={sheet.className}
          onClose={onClose}
        />
      )}
      {sheet?.kind === 'columns' && layout && (
        <ColumnsSheet
          columns={layout.columns}
          onPicked={upload.readAgain}
          onClose={onClose}
        />
      )}
      {sheet?.kind === 'commit' && (
        <CommitSheet
          preview={data}
          onCommitted={onCommitted}
          onClose={onClose}
        />
      )}
    </>
  );
}
