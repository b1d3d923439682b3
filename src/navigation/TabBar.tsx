import { t } from '@lingui/core/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useWindowDimensions, View } from 'react-native';
import { AppText, MAX_BAR_FONT_SCALE } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { ToastView } from '../components/ToastView';
import { Touchable } from '../components/Touchable';
import { useCurrentBaby } from '../contexts/CurrentBabyContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useMeasurementEditor } from '../screens/MeasurementEditor/useMeasurementEditor';
import { CONTENT_COLUMN, RADII, RAISED_SHADOW, SPACING, TEXT_SIZES } from '../styles/tokens';
import type { DashboardTabParams } from './routes';

const ADD_BUTTON_SIZE = 62;
/** Below this window width the labels are smaller, and the center button overlaps their gap. */
const COMPACT_WIDTH = 370;
/** The width that the longest label needs for each point of its font size. */
const LABEL_WIDTH_PER_POINT = 5.8;

const TAB_ICONS: Record<keyof DashboardTabParams, { idle: IconName; selected: IconName }> = {
  Logs: { idle: 'list-outline', selected: 'list' },
  Chart: { idle: 'analytics-outline', selected: 'analytics' },
  Standards: { idle: 'book-outline', selected: 'book' },
  Reminders: { idle: 'notifications-outline', selected: 'notifications' },
};

function getTabLabel(name: keyof DashboardTabParams): string {
  return { Logs: t`Logs`, Chart: t`Chart`, Standards: t`Standards`, Reminders: t`Reminders` }[name];
}

interface TabProps {
  name: keyof DashboardTabParams;
  isSelected: boolean;
  /** Leaves room before this tab for the center button. */
  isAfterGap: boolean;
  onSelect(name: string): void;
}

function Tab({ name, isSelected, isAfterGap, onSelect }: TabProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isCompact = width < COMPACT_WIDTH;
  const gapWidth = isCompact ? ADD_BUTTON_SIZE - SPACING.lg : ADD_BUTTON_SIZE;
  const fontSize = isCompact ? 11 : TEXT_SIZES.caption.fontSize;
  // A label grows with the system text until it fills its tab.
  const maxFontScale = Math.max(
    1,
    (width - gapWidth) / Object.keys(TAB_ICONS).length / (fontSize * LABEL_WIDTH_PER_POINT),
  );
  const icons = TAB_ICONS[name];
  const label = getTabLabel(name);
  const color = isSelected ? 'primary' : 'ink';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(name)}
      style={[styles.tab, isAfterGap && { marginLeft: gapWidth }]}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        <Icon name={isSelected ? icons.selected : icons.idle} color={color} />
      </View>
      <AppText
        size="caption"
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={Math.min(maxFontScale, MAX_BAR_FONT_SCALE)}
        style={{ fontSize }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function AddButton() {
  const styles = useStyles();
  const baby = useCurrentBaby();
  const openEditor = useMeasurementEditor();
  return (
    <Touchable
      aria-label={t`Add measurement`}
      onPress={() => openEditor(baby.id)}
      style={styles.addButton}
    >
      <Icon name="add" size={30} color="onPrimary" />
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <>
      <ToastView isAboveTabBar />
      <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => (
            <Tab
              key={key}
              name={name as keyof DashboardTabParams}
              isSelected={index === state.index}
              isAfterGap={index === state.routes.length / 2}
              onSelect={navigation.navigate}
            />
          ))}
        </View>
        <AddButton />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: { backgroundColor: theme.headerEnd },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row', paddingHorizontal: 2 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  iconPill: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedIconPill: { backgroundColor: theme.translucentCard },
  addButton: {
    position: 'absolute',
    top: -SPACING.lg,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: theme.card,
    backgroundColor: theme.primary,
    boxShadow: RAISED_SHADOW,
  },
}));
