import type * as Files from 'react-native-file-access';
import type Share from 'react-native-share';
import type { Sharing } from '../ports/sharing';

/**
 * Files are written to a folder of our own, since the library never removes its copies.
 * They stay until sign-out: on Android the chosen app may read one long after the sheet closes.
 */
export function shareSheet(
  share: typeof Share,
  { Dirs, FileSystem }: typeof Files,
): Sharing {
  const folder = `${Dirs.CacheDir}/shared`;
  return {
    async shareText(message) {
      await share.open({ message, failOnCancel: false });
    },
    async shareFile({ name, type, base64 }) {
      const fileName = name.replace(/[/\\]/g, '-');
      if (!(await FileSystem.exists(folder))) await FileSystem.mkdir(folder);
      await FileSystem.writeFile(`${folder}/${fileName}`, base64, 'base64');
      await share.open({
        url: `file://${folder}/${encodeURIComponent(fileName)}`,
        // Android finds no app for a type that has a parameter such as a charset.
        type: type.split(';')[0],
        failOnCancel: false,
      });
    },
    async forgetFiles() {
      if (await FileSystem.exists(folder)) await FileSystem.unlink(folder);
    },
  };
}
