import { t } from '@lingui/core/macro';
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useOpenOverlay, useOverlay } from '../contexts/OverlayContext';
import { COLORS } from '../styles/themes';
import { FONT_FAMILIES, RADII, SPACING } from '../styles/tokens';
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
  style?: StyleProp<ViewStyle>;
}

function renderPickerItem({ value, label }: Option<string>) {
  return <Picker.Item key={value} value={value} label={label} />;
}

function WheelSheet<Value extends string>({ label, options, value, onSelect }: SelectProps<Value>) {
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
  const { label, options, value, onSelect, style } = props;
  const openOverlay = useOpenOverlay();
  const valueLabel = options.find((option) => option.value === value)?.label;
  const field = (
    <View aria-hidden style={styles.field}>
      <View style={styles.text}>
        <AppText size="caption" color="softInk">
          {label}
        </AppText>
        <AppText weight="semibold">{valueLabel}</AppText>
      </View>
      <Icon name="chevron-down" size={16} color="ink" />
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

const styles = StyleSheet.create({
  // The opaque field covers the native control and lets touches through to it.
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: 6,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.control,
    backgroundColor: COLORS.card,
    pointerEvents: 'none',
  },
  text: { flexGrow: 1, flexShrink: 1 },
  menu: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 0,
    borderRadius: RADII.control,
    backgroundColor: 'transparent',
  },
  wheelItem: { color: COLORS.ink, fontFamily: FONT_FAMILIES.medium },
});
