import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { TabScrollView } from '../../components/TabScrollView';
import { useViewSize } from '../../hooks/useViewSize';
import { SPACING } from '../../styles/tokens';

/** The height that the header and the summary's headline need. */
const HEIGHT_AROUND_CARD = 132;
const MAX_RESERVED_CARD_HEIGHT = 330;

interface ChartLayoutProps extends PropsWithChildren {
  header: ReactNode;
  controls: ReactNode;
  hint: ReactNode;
  summary: ReactNode;
}

/** Makes the chart's card as high as it can be with the summary's headline still in view. */
export function ChartLayout({ header, controls, hint, summary, children }: ChartLayoutProps) {
  const [viewportSize, viewportProps] = useViewSize();
  const minHeight =
    viewportSize && Math.min(viewportSize.height - HEIGHT_AROUND_CARD, MAX_RESERVED_CARD_HEIGHT);
  return (
    <View {...viewportProps} style={styles.viewport}>
      <TabScrollView>
        {header}
        <Card style={[styles.card, { minHeight }]}>
          {controls}
          {/* The chart measures itself on mounting, which must follow the card's final height. */}
          {viewportSize && children}
          {hint}
        </Card>
        {summary}
      </TabScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  card: { flexGrow: 1, paddingTop: SPACING.sm },
});
