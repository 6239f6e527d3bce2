import {
  FIELD_EXAMPLES,
  FIELD_NAMES,
  importsApi,
  type ImportSummary,
  LIST_FIELDS,
  listWords,
  REQUIRED_FIELDS,
  SHEET_LIMITS,
} from '@hoopbell/domain';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Badge,
  Button,
  Callout,
  Card,
  ErrorCallout,
  Footer,
  HeroCard,
  Loaded,
  Menu,
  MenuRow,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useLaptop } from '../../hooks/useLaptop';
import { useShareFile } from '../../hooks/useShareFile';
import { useFormats, useLanguage, useText } from '../../i18n';
import { importsText } from '../../i18n/imports';
import { ProblemRowsButton, UndoImportSheet, useMadeText } from './parts';
import type { Upload } from './useUpload';

const MAIN_FIELDS = [...REQUIRED_FIELDS, 'classes' as const];

export function FileStep({
  upload,
  notice,
  onResume,
}: {
  upload: Upload;
  notice?: string;
  onResume(importId: string): void;
}) {
  const t = useText(importsText);
  const f = useFormats();
  const language = useLanguage();
  const word = listWords(language);
  const id = useAdminBranchId();
  const laptop = useLaptop();
  const template = useShareFile(importsApi.template);
  const history = useRead(importsApi.history, { id });
  const unfinished = history.data?.unfinished;
  const others = LIST_FIELDS.filter(field => !MAIN_FIELDS.includes(field)).map(
    field => FIELD_NAMES[field][language].toLowerCase(),
  );

  return (
    <Screen
      title={t('title')}
      read={history}
      footer={
        <Footer>
          <ErrorCallout error={upload.error} />
          <Row gap={10} align="stretch">
            <Button
              kind="secondary"
              flex={2}
              icon={Download}
              label={t('template')}
              busy={template.pending}
              onPress={() => template.run({ id })}
            />
            <Button
              main
              flex={3}
              icon={FileSpreadsheet}
              label={t('chooseFile')}
              busy={upload.pending}
              onPress={upload.chooseFile}
            />
          </Row>
        </Footer>
      }
    >
      {notice && <Callout tone="warning" text={notice} />}
      <HeroCard
        label={t('heroLabel')}
        title={t('heroTitle')}
        detail={t('heroDetail')}
      />
      {unfinished && (
        <Card tone="warning">
          <Row>
            <Stack grow gap={0}>
              <Text bold>{t('unfinished')}</Text>
              <Text variant="secondary">{f.moment(unfinished.createdAt)}</Text>
            </Stack>
            <Button
              small
              kind="secondary"
              label={t('resume')}
              onPress={() => onResume(unfinished.id)}
            />
          </Row>
        </Card>
      )}
      {laptop && <laptop.FileDropZone onChoose={upload.chooseFile} />}
      {Boolean(history.data?.items.length) && (
        <History items={history.data?.items ?? []} />
      )}
      <Section title={t('needs')}>
        <Menu>
          {MAIN_FIELDS.map(field => (
            <MenuRow
              key={field}
              title={FIELD_NAMES[field][language]}
              hint={FIELD_EXAMPLES[field]?.[language]}
              trailing={
                REQUIRED_FIELDS.includes(field) && (
                  <Badge fill="yellow" label={word('required')} />
                )
              }
            />
          ))}
        </Menu>
        <Text variant="secondary">
          {t('optional', { names: others.join(', ') })}
        </Text>
        <Text variant="secondary">
          {t('limits', {
            megabytes: SHEET_LIMITS.megabytes,
            rows: SHEET_LIMITS.rows.toLocaleString('en-US'),
          })}
        </Text>
      </Section>
      <Loaded read={history} skeleton={[56]}>
        {() => null}
      </Loaded>
    </Screen>
  );
}

function History({ items }: { items: ImportSummary[] }) {
  const t = useText(importsText);
  const f = useFormats();
  const madeIn = useMadeText();
  const [opened, setOpened] = useState<ImportSummary>();
  const close = () => setOpened(undefined);
  return (
    <Section title={t('earlier')}>
      {items.map(item => {
        const time = f.moment(item.committedAt);
        return (
          <Card key={item.id} tone={item.undone ? 'neutral' : undefined}>
            <Row>
              <Stack grow gap={0}>
                <Text bold>{madeIn(item)}</Text>
                <Text variant="secondary">
                  {t('madeOn', { time, month: f.month(item.billFrom) })}
                </Text>
              </Stack>
              {item.undone ? (
                <Badge label={t('wasUndone')} />
              ) : (
                <Button
                  small
                  kind="secondary"
                  label={t('undo')}
                  name={t('undoOf', { time })}
                  onPress={() => setOpened(item)}
                />
              )}
            </Row>
            <ProblemRowsButton id={item.id} count={item.problems} />
          </Card>
        );
      })}
      {opened && (
        <UndoImportSheet committed={opened} onUndone={close} onClose={close} />
      )}
    </Section>
  );
}
