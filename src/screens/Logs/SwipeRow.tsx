import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText, MAX_BAR_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { Indicator } from '../../growth/types';
import { useAnimation } from '../../hooks/useAnimation';
import { SPACING } from '../../styles/tokens';
import { useMeasurementActions } from './MeasurementActionsContext';
import { RowHighlight } from './RowHighlight';
import { useRowActions, type RowAction } from './useRowActions';

const ACTION_WIDTH = 72;
const ACTIVATION_DISTANCE = 12;
/** A release is projected this far ahead, so a short flick also opens or closes the row. */
const PROJECTION_SECONDS = 0.1;

const ACTION_ICONS = { edit: 'create-outline', delete: 'trash-outline' } as const;

function SwipeActions({ actions, onDone }: { actions: RowAction[]; onDone(): void }) {
  const styles = useStyles();

  return (
    <View style={styles.actions}>
      {actions.map(({ name, label, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            onDone();
            onPress();
          }}
          style={[styles.action, styles[name]]}
        >
          <Icon name={ACTION_ICONS[name]} size={20} color="onPrimary" />
          <AppText
            size="caption"
            weight="semibold"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

interface SwipeRowProps extends PropsWithChildren {
  measurementId: string;
  /** Set if the row shows only this value of the measurement. */
  indicator?: Indicator;
  isHighlighted: boolean;
  style: StyleProp<ViewStyle>;
}

/** A log row: a tap edits the measurement, and a swipe to the left reveals Edit and Delete. */
export function SwipeRow({
  measurementId,
  indicator,
  isHighlighted,
  style,
  children,
}: SwipeRowProps) {
  const actions = useRowActions(measurementId, indicator);
  const styles = useStyles();
  const { editMeasurement } = useMeasurementActions();
  const [translateX, animateTo] = useAnimation(0);
  const [isOpen, setIsOpen] = useState(false);
  const [hasActions, setHasActions] = useState(false);

  // The list recycles this component for other measurements, which must start closed.
  const [renderedMeasurementId, setRenderedMeasurementId] = useState(measurementId);
  if (renderedMeasurementId !== measurementId) {
    setRenderedMeasurementId(measurementId);
    setIsOpen(false);
    setHasActions(false);
  }
  useLayoutEffect(() => {
    if (!hasActions) translateX.setValue(0);
  }, [translateX, hasActions]);

  const openOffset = -actions.length * ACTION_WIDTH;
  const startOffset = isOpen ? openOffset : 0;
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setHasActions(true))
    .onUpdate(({ translationX }) =>
      translateX.setValue(Math.max(openOffset, Math.min(0, startOffset + translationX))),
    )
    .onEnd(({ translationX, velocityX }) => {
      const shouldOpen =
        startOffset + translationX + velocityX * PROJECTION_SECONDS < openOffset / 2;
      setIsOpen(shouldOpen);
      animateTo(shouldOpen ? openOffset : 0);
    });

  function closeRow() {
    setIsOpen(false);
    animateTo(0);
  }

  return (
    <View testID="log-row" style={[styles.row, style]}>
      {hasActions && (
        <View aria-hidden={!isOpen} style={StyleSheet.absoluteFill}>
          <SwipeActions actions={actions} onDone={closeRow} />
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX }] }}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={isOpen ? closeRow : () => editMeasurement(measurementId)}
            style={({ pressed }) => [styles.content, pressed && styles.pressedContent]}
          >
            {isHighlighted && <RowHighlight />}
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { overflow: 'hidden' },
  content: { gap: SPACING.sm, padding: SPACING.md, backgroundColor: theme.card },
  pressedContent: { backgroundColor: theme.tint },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
  edit: { backgroundColor: theme.softInk },
  delete: { backgroundColor: theme.error },
}));
