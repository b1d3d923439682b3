import { t } from '@lingui/core/macro';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useDismissHandler, useOverlay } from '../../contexts/OverlayContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { SPACING } from '../../styles/tokens';
import { getChartTypeLabel } from '../../text/labels';
import { InteractiveChart, type InteractiveChartProps } from './InteractiveChart';
import { RangeMenu, useChartRange } from './RangeMenu';

/** The chart alone, on the whole screen; render it through `useOpenOverlay`. */
export function FullScreenChart(props: InteractiveChartProps) {
  const { model, baby, onEdit } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { progress, closeOverlay } = useOverlay();
  const dismissChart = useDismissHandler(closeOverlay);
  const [range, setRange] = useChartRange(model, props.range);
  useBackButton(dismissChart);
  const title = getChartTypeLabel(model.chartType);

  function editMeasurement(measurementId: string) {
    closeOverlay();
    onEdit(measurementId);
  }

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismissChart}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom, opacity: progress },
      ]}
    >
      <View style={styles.header}>
        <IconButton icon="close" label={t`Close`} variant="plain" onPress={dismissChart} />
        <View style={styles.titles}>
          <AppText
            role="heading"
            size="title"
            weight="bold"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText size="caption" color="softInk" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {baby.name}
          </AppText>
        </View>
        {model.xAxis === 'age' && <RangeMenu model={model} range={range} onSelect={setRange} />}
      </View>
      <InteractiveChart {...props} range={range} onEdit={editMeasurement} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  titles: { flex: 1, minWidth: 110 },
}));
