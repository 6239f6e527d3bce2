import type * as Picker from '@react-native-documents/picker';
import type * as Files from 'react-native-file-access';
import type { PickSpreadsheet } from '../ports/files';

/** Offers every file, because messengers and banks save spreadsheets under any type. */
export const filePicker =
  (
    { pick, isErrorWithCode, errorCodes }: typeof Picker,
    { FileSystem }: typeof Files,
    system: string,
  ): PickSpreadsheet =>
  async maxBytes => {
    const [file] = await pick({ mode: 'import' }).catch((error: unknown) => {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      )
        return [];
      throw error;
    });
    if (!file) return undefined;
    try {
      if ((file.size ?? 0) > maxBytes) return 'too_large';
      return {
        name: file.name ?? '',
        base64: await FileSystem.readFile(file.uri, 'base64'),
      };
    } finally {
      // iOS hands over a copy, and Android the user's own file.
      if (system === 'ios') await FileSystem.unlink(file.uri);
    }
  };
