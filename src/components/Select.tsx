import { t } from '@lingui/core/macro';
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { useOpenOverlay, useOverlay } from '../contexts/OverlayContext';
import { createThemedStyles } from '../contexts/ThemeContext';
import { FONT_FAMILIES, RADII, SPACING, TOUCH_TARGET } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import type { Option } from './options';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface SelectProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: NoInfer<Value>): void;
  /** Shows only the value, as a link on a card. */
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
}

function renderPickerItem({ value, label }: Option<string>) {
  return <Picker.Item key={value} value={value} label={label} />;
}

function WheelSheet<Value extends string>({ label, options, value, onSelect }: SelectProps<Value>) {
  const styles = useStyles();
  const { closeOverlay } = useOverlay();
  const [selectedValue, setSelectedValue] = useState(value);

  function submitSelection() {
    closeOverlay();
    onSelect(selectedValue);
  }

  return (
    <Sheet title={label} footer={<Button label={t`Done`} onPress={submitSelection} />}>
      <Picker
        accessibilityLabel={label}
        selectedValue={selectedValue}
        onValueChange={setSelectedValue}
        itemStyle={styles.wheelItem}
      >
        {options.map(renderPickerItem)}
      </Picker>
    </Sheet>
  );
}

/** A labelled choice that opens the platform's picker: a wheel on iOS, a menu elsewhere. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  const { label, options, value, onSelect, isInline, style } = props;
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  const valueLabel = options.find((option) => option.value === value)?.label;
  const color = isInline ? 'primary' : 'ink';
  const field = (
    <View aria-hidden style={[styles.field, !isInline && styles.outlined]}>
      <View style={styles.text}>
        {!isInline && (
          <AppText size="caption" color="softInk">
            {label}
          </AppText>
        )}
        <AppText weight="semibold" color={color}>
          {valueLabel}
        </AppText>
      </View>
      <Icon name="chevron-down" size={16} color={color} />
    </View>
  );

  if (Platform.OS === 'ios') {
    return (
      <Touchable
        aria-label={`${label}, ${valueLabel}`}
        onPress={() => openOverlay(<WheelSheet {...props} />)}
        style={style}
      >
        {field}
      </Touchable>
    );
  }
  return (
    <View style={style}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(selected) => onSelect(selected)}
        style={styles.menu}
      >
        {options.map(renderPickerItem)}
      </Picker>
      {field}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  // The opaque field covers the native control and lets touches through to it.
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    backgroundColor: theme.card,
    pointerEvents: 'none',
  },
  outlined: {
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADII.control,
  },
  text: { flexShrink: 1 },
  menu: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 0,
    borderRadius: RADII.control,
    backgroundColor: 'transparent',
  },
  wheelItem: { color: theme.ink, fontFamily: FONT_FAMILIES.medium },
}));
