import { View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { createThemedStyles } from '../../src/contexts/ThemeContext';
import { ObservableValue } from '../../src/controllers/observableValue';
import { useObservable } from '../../src/hooks/useObservable';
import { html, Html } from '../../src/reports/html';
import type { Mail, Mailer } from '../../src/services/mailer';
import { THEMES } from '../../src/styles/themes';
import { RADII, SPACING } from '../../src/styles/tokens';
import { conditions } from '../conditions';
import { downloadFile } from './files';

const FRAME_STYLE = {
  flex: 1,
  background: THEMES.blue.card,
  border: `1px solid ${THEMES.blue.border}`,
  borderRadius: RADII.card,
};

const openMail = new ObservableValue<Mail | undefined>(undefined);

export const standInMailer: Mailer = {
  get supportsHtml() {
    return conditions.getValue().mail === 'iOS';
  },
  hasAccount: async () => conditions.getValue().mail !== 'none',
  composeMail: async (mail) => openMail.setValue(mail),
};

/** Shows the composed mail in place of the device's mail app. */
export function MailPreview() {
  const styles = useStyles();
  const mail = useObservable(openMail);
  if (!mail) return null;
  const body = mail.isHtml
    ? new Html(mail.body)
    : html`<div style="white-space:pre-wrap">${mail.body}</div>`;
  return (
    <View role="dialog" aria-label="Mail preview" style={styles.preview}>
      <AppText size="title" weight="bold">
        {mail.subject}
      </AppText>
      <iframe
        title="Mail body"
        srcDoc={
          html`<body style="font:11px sans-serif">
            ${body}
          </body>`.markup
        }
        style={FRAME_STYLE}
      />
      {mail.attachments.map((file) => (
        <Button
          key={file.name}
          label={file.name}
          icon="attach"
          variant="secondary"
          isCompact
          onPress={() => downloadFile(file)}
        />
      ))}
      <Button label="Close mail" onPress={() => openMail.setValue(undefined)} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  preview: {
    position: 'absolute',
    inset: 0,
    gap: SPACING.sm,
    padding: SPACING.lg,
    backgroundColor: theme.card,
  },
}));
