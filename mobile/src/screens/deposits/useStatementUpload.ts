import {
  type BankLayout,
  columnQuestionSchema,
  depositsApi,
  type Input,
  writeBankLayout,
} from '@hoopbell/domain';
import { useRef, useState } from 'react';
import { useWrite } from '../../api/useWrite';
import { needsFilePassword } from '../../components/FilePasswordSheet';
import { useAdminBranchId } from '../../hooks/useAccount';
import { usePickSpreadsheet } from '../../hooks/usePickSpreadsheet';
import { useKeepStatement } from './useStatement';

type Sent = Omit<Input<typeof depositsApi.upload>, 'id'>;

/** Sends a bank's file, and again once she has given its password or its columns. The server keeps no file. */
export function useStatementUpload(onRead: (statementId: string) => void) {
  const id = useAdminBranchId();
  const keep = useKeepStatement();
  const [sent, setSent] = useState<Sent>({ file: '' });
  const upload = useWrite(depositsApi.upload, {
    onSuccess(statement) {
      keep(statement);
      onRead(statement.id);
    },
  });
  function send(next: Sent) {
    setSent(next);
    upload.run({ id, ...next });
  }
  const columns = useRef<'ask'>(undefined);
  const pick = usePickSpreadsheet(({ base64 }) =>
    send({ file: base64, columns: columns.current }),
  );
  function chooseFile(asking?: 'ask') {
    columns.current = asking;
    return pick();
  }

  const { error, reset: onClose } = upload;
  const locked = needsFilePassword(error);
  const question = columnQuestionSchema.safeParse(error?.details).data;
  return {
    chooseFile: () => chooseFile(),
    /** For the file that was just refused for one of its rows, or else for a new one. */
    pickColumns: () =>
      error?.code.startsWith('bank_')
        ? send({ ...sent, columns: 'ask' })
        : chooseFile('ask'),
    pending: upload.pending,
    error: locked || question ? null : error,
    /** Set while the file waits for its password. */
    lock: locked && {
      error,
      onClose,
      onSubmit: (password: string) => send({ ...sent, password }),
    },
    /** Set while it waits for its columns. */
    asking: question && {
      question,
      onClose,
      onPicked: (layout: BankLayout) =>
        send({ ...sent, columns: writeBankLayout(layout) }),
    },
  };
}
