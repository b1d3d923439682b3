import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';
import type { Mailer } from '../mailer';
import { writeOutgoingFile } from './files';

export const deviceMailer: Mailer = {
  supportsHtml: Platform.OS === 'ios',
  hasAccount: () => isAvailableAsync(),
  async composeMail({ attachments, ...mail }) {
    await composeAsync({
      ...mail,
      attachments: await Promise.all(attachments.map(writeOutgoingFile)),
    });
  },
};
