import {
  type ColumnPicks,
  type ImportColumn,
  importsApi,
  writePicks,
} from '@hoopbell/domain';
import { useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { readKey } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import { needsFilePassword } from '../../components/FilePasswordSheet';
import { useAdminBranchId } from '../../hooks/useAccount';
import { usePickSpreadsheet } from '../../hooks/usePickSpreadsheet';

interface Sent {
  file: string;
  password?: string;
}

/** Sends a file for its preview. The server keeps no file, so it stays here, to be read again with other columns. */
export function useUpload(onPreview: (importId: string) => void) {
  const id = useAdminBranchId();
  const { queries } = useRuntime();
  const [picked, setPicked] = useState('');
  const [layout, setLayout] = useState<
    Sent & { id: string; columns: ImportColumn[]; skippedSheets: string[] }
  >();
  const upload = useWrite(importsApi.upload, {
    onSuccess({ columns, skippedSheets, ...preview }, { file, password }) {
      queries.setQueryData(
        readKey(importsApi.preview, { id: preview.id }),
        preview,
      );
      setLayout({ id: preview.id, columns, skippedSheets, file, password });
      onPreview(preview.id);
    },
  });
  const chooseFile = usePickSpreadsheet(({ base64: file }) => {
    setPicked(file);
    upload.run({ id, file });
  });
  const locked = needsFilePassword(upload.error);

  return {
    chooseFile,
    pending: upload.pending,
    error: locked ? null : upload.error,
    /** Set while the file waits for its password. */
    lock: locked
      ? {
          error: upload.error,
          onSubmit: (password: string) =>
            upload.run({ id, file: picked, password }),
          onClose: upload.reset,
        }
      : undefined,
    /** How the latest file was read. */
    layout,
    readAgain: (picks: ColumnPicks) =>
      layout &&
      upload.run({
        id,
        file: layout.file,
        password: layout.password,
        replaces: layout.id,
        columns: writePicks(picks),
      }),
  };
}

export type Upload = ReturnType<typeof useUpload>;
