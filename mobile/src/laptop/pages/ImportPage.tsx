import { type ImportRow, listWords } from '@hoopbell/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ComponentProps, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Callout,
  DiscardSheet,
  ErrorCallout,
  IconButton,
  Stack,
  Text,
} from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useFormats, useLanguage, useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { importsText } from '../../i18n/imports';
import { laptopText } from '../../i18n/laptop';
import type { ScreenProps } from '../../navigation/routes';
import { useBranchClasses } from '../../screens/children/useChildren';
import { asTyped } from '../../screens/families/fieldsAt';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import { MendFields } from '../../screens/imports/MendSheet';
import { ProblemRowsButton } from '../../screens/imports/parts';
import {
  RESULT_LOOKS,
  RowRemarks,
  useRowPlace,
} from '../../screens/imports/PreviewRow';
import {
  type OpenSheet,
  PreviewSheet,
  PreviewStep,
  ResultCounters,
  WholeFile,
} from '../../screens/imports/PreviewStep';
import { useMend } from '../../screens/imports/useMend';
import { usePreview } from '../../screens/imports/usePreview';
import { useReportWords } from '../../screens/reports/useReport';
import { Pane, SplitScreen } from '../SplitScreen';
import { Table } from '../Table';

interface MendProps {
  importId: string;
  row: ImportRow;
  onTyped(typed: boolean): void;
  onSaved(): void;
  onClose(): void;
}

function MendPane({ importId, row, onTyped, onSaved, onClose }: MendProps) {
  const mend = useMend(importId, row, onSaved);
  const { changed } = mend;
  useEffect(() => {
    onTyped(changed);
    return () => onTyped(false);
  }, [changed, onTyped]);
  return (
    <Pane
      title={[useRowPlace()(row), row.name].filter(Boolean).join(' · ')}
      onClose={onClose}
    >
      <MendFields mend={mend} row={row} />
      {useLeaveGuard(changed).sheet}
    </Pane>
  );
}

/** The row in the pane. Whatever would drop what is typed there asks first. */
function useMendedRow() {
  const [row, show] = useState<ImportRow>();
  const [typed, setTyped] = useState(false);
  const [held, hold] = useState<{ next(): void }>();
  return {
    row,
    show,
    setTyped,
    asking: (next: () => void) => (typed ? hold({ next }) : next()),
    sheet: held && (
      <DiscardSheet
        onConfirm={() => {
          hold(undefined);
          show(undefined);
          held.next();
        }}
        onClose={() => hold(undefined)}
      />
    ),
  };
}

function PreviewTable({
  read,
  data,
  upload,
  onCommitted,
}: ComponentProps<typeof PreviewStep>) {
  const t = useText(importsText);
  const laptop = useText(laptopText);
  const children = useText(childrenText);
  const heading = useReportWords();
  const word = listWords(useLanguage());
  const f = useFormats();
  const preview = usePreview(data, upload);
  const { labelsOf } = useBranchClasses();
  const [sheet, open] = useState<OpenSheet>();
  const { row: mended, show, asking, ...mending } = useMendedRow();
  const count = preview.countOf('new');
  return (
    <SplitScreen
      title={t('preview')}
      subtitle={t('previewHint', { count: data.rows.length })}
      read={read}
      actions={
        <>
          <IconButton
            icon={FileSpreadsheet}
            label={t('otherFile')}
            onPress={() => asking(upload.chooseFile)}
          />
          <Button
            main
            label={count > 0 ? t('importRows', { count }) : t('nothingNew')}
            disabled={count === 0}
            busy={upload.pending}
            onPress={() => asking(() => open({ kind: 'commit' }))}
          />
        </>
      }
      pane={
        mended ? (
          <MendPane
            key={mended.key}
            importId={data.id}
            row={mended}
            onTyped={mending.setTyped}
            onSaved={() => show(undefined)}
            onClose={() => asking(() => show(undefined))}
          />
        ) : (
          <Pane title={laptop('wholeFile')}>
            <Text variant="secondary">{laptop('pickRow')}</Text>
            <WholeFile preview={preview} open={open} />
            <ProblemRowsButton
              id={data.id}
              count={preview.countOf('problem')}
            />
          </Pane>
        )
      }
    >
      <ErrorCallout error={upload.error} />
      <ResultCounters preview={preview} />
      {preview.shownRows.length > 0 ? (
        <Table
          label={t('rows')}
          rows={preview.shownRows}
          keyOf={row => row.key}
          selectedKey={mended?.key}
          openerOf={row => () =>
            row.key !== mended?.key && asking(() => show(row))
          }
          more={preview.showMore}
          columns={[
            {
              heading: word('row'),
              share: 0.45,
              look: 'quiet',
              spare: true,
              render: ({ sheet: tab, line }) =>
                [tab, line].filter(Boolean).join(' '),
            },
            {
              heading: children('child'),
              look: 'strong',
              render: row => row.name || t('noName'),
            },
            {
              heading: laptop('readAs'),
              share: 3.6,
              render: row => (
                <Stack gap={0} style={styles.facts}>
                  <Text variant="secondary" color="ink">
                    {[
                      row.grade && f.grade(row.grade),
                      labelsOf(row.classIds),
                      row.birthDate && asTyped(row.birthDate),
                      row.phone,
                    ]
                      .filter(Boolean)
                      .join(' · ')}
                  </Text>
                  <RowRemarks row={row} />
                </Stack>
              ),
            },
            {
              heading: heading('standing'),
              width: 112,
              render: ({ result }) => (
                <Badge {...RESULT_LOOKS[result]} label={t(result)} />
              ),
            },
          ]}
        />
      ) : (
        <Callout tone="neutral" text={t('noRows')} />
      )}
      {mending.sheet}
      <PreviewSheet
        sheet={sheet}
        preview={preview}
        data={data}
        upload={upload}
        onCommitted={onCommitted}
        onClose={() => open(undefined)}
      />
    </SplitScreen>
  );
}

export const ImportPage = (props: ScreenProps<'Import'>) => (
  <ImportScreen {...props} PreviewLayout={PreviewTable} />
);

const styles = StyleSheet.create({
  facts: { maxWidth: '100%', paddingVertical: 6 },
});
