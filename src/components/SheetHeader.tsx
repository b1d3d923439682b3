import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../styles/tokens';
import { AppText, MAX_BAR_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress(): void };
  /** A control opposite the close button. */
  headerAction?: ReactNode;
}

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

export function SheetHeader({
  title,
  subtitle,
  titleAction,
  headerAction,
  onClose,
}: SheetHeaderProps & { onClose(): void }) {
  const titles = (
    <>
      <AppText role="heading" size="title" weight="bold" {...TEXT_PROPS}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText
          size="caption"
          weight={titleAction ? 'semibold' : 'medium'}
          color={titleAction ? 'primary' : 'softInk'}
          {...TEXT_PROPS}
        >
          {subtitle}
          {titleAction && (
            <>
              &nbsp;
              <Icon name="chevron-down" size={12} />
            </>
          )}
        </AppText>
      )}
    </>
  );

  return (
    <View style={styles.header}>
      <IconButton icon="close" label={t`Close`} variant="plain" onPress={onClose} />
      {titleAction ? (
        <Touchable
          aria-label={`${title}, ${subtitle}. ${titleAction.label}`}
          onPress={titleAction.onPress}
          style={styles.titles}
        >
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <View style={styles.headerAction}>{headerAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  headerAction: { width: TOUCH_TARGET },
});
