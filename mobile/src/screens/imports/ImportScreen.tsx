import { importsApi } from '@hoopbell/domain';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { Loaded, Screen } from '../../components';
import { FilePasswordSheet } from '../../components/FilePasswordSheet';
import { useText } from '../../i18n';
import { importsText } from '../../i18n/imports';
import type { ScreenProps } from '../../navigation/routes';
import { FileStep } from './FileStep';
import type { Committed } from './parts';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { useUpload } from './useUpload';

/** Three steps: choose a file, check its preview, see what was made. */
export function ImportScreen({
  navigation,
  route,
  PreviewLayout = PreviewStep,
}: ScreenProps<'Import'> & { PreviewLayout?: typeof PreviewStep }) {
  const t = useText(importsText);
  const id = route.params?.importId;
  const [committed, setCommitted] = useState<Committed>();
  function showPreview(importId: string) {
    setCommitted(undefined);
    navigation.setParams({ importId });
  }
  const upload = useUpload(showPreview);
  const read = useRead(importsApi.preview, id ? { id } : null);
  // The read of a preview fails once its own commit has arrived, whose answer may still be on its way.
  const over =
    read.error &&
    read.error.status >= 400 &&
    read.error.status < 500 &&
    !(read.data && read.error.code === 'import_committed');

  function step() {
    if (committed)
      return (
        <ResultStep
          committed={committed}
          onUndone={() => setCommitted(undefined)}
        />
      );
    if (!id || over)
      return (
        <FileStep
          upload={upload}
          notice={id && read.error?.message}
          onResume={showPreview}
        />
      );
    if (!read.data)
      return (
        <Screen title={t('preview')} read={read}>
          <Loaded read={read}>{() => null}</Loaded>
        </Screen>
      );
    return (
      <PreviewLayout
        key={id}
        read={read}
        data={read.data}
        upload={upload}
        onCommitted={made => {
          setCommitted(made);
          navigation.setParams({ importId: undefined });
        }}
      />
    );
  }

  return (
    <>
      {step()}
      {upload.lock && <FilePasswordSheet {...upload.lock} />}
    </>
  );
}
