import type { OutgoingFile } from './files';

export interface Mail {
  subject: string;
  body: string;
  isHtml: boolean;
  attachments: OutgoingFile[];
}

export interface Mailer {
  /** False on Android, which flattens HTML and loses tables. */
  supportsHtml: boolean;
  hasAccount(): Promise<boolean>;
  composeMail(mail: Mail): Promise<void>;
}
