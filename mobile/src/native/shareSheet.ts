import Share from 'react-native-share';
import type { Sharing } from '../ports/sharing';

export const shareSheet: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile({ name, type, base64 }) {
    await Share.open({
      url: `data:${type};base64,${base64}`,
      filename: name,
      type,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
