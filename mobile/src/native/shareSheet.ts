import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '../ports/sharing';

export const shareSheet: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile({ name, type, base64 }) {
    // The name becomes a path, and Android adds the type's extension to it.
    const filename = name.replace(/[/\\]/g, '-');
    await Share.open({
      // Android cannot decode an address that has a parameter such as a charset.
      url: `data:${type.split(';')[0]};base64,${base64}`,
      filename:
        Platform.OS === 'android' ? filename.replace(/\.\w+$/, '') : filename,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
