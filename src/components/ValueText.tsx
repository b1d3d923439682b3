import { Fragment } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';
import { useFormatter } from '../contexts/FormatterContext';
import type { Indicator } from '../growth/types';
import { TEXT_SIZES } from '../styles/tokens';
import type { ValuePart } from '../text/formatter';
import { AppText, useTextStyle, type AppTextProps } from './AppText';

const NO_BREAK_SPACE = '\u00a0';

/** The children of a caption `Text` for a value: its numbers take `numberStyle`, and its units inherit. */
export function renderValueParts(parts: ValuePart[], numberStyle: StyleProp<TextStyle>) {
  return parts.map(({ number, unit }, index) => (
    <Fragment key={unit}>
      {index > 0 && ' '}
      <Text style={numberStyle}>{number}</Text>
      {unit !== '' && NO_BREAK_SPACE + unit}
    </Fragment>
  ));
}

interface ValueTextProps extends AppTextProps {
  indicator: Indicator;
  /** In SI units; a dash is shown without it. */
  value: number | undefined;
}

/** A bold value with smaller units. */
export function ValueText({ indicator, value, size = 'label', ...textProps }: ValueTextProps) {
  const formatter = useFormatter();
  const getTextStyle = useTextStyle();
  if (value === undefined) {
    return (
      <AppText size={size} color="softInk" {...textProps}>
        –
      </AppText>
    );
  }
  return (
    <AppText
      size="caption"
      color="softInk"
      style={{ lineHeight: TEXT_SIZES[size].lineHeight }}
      {...textProps}
    >
      {renderValueParts(
        formatter.formatValueParts(indicator, value),
        getTextStyle(size, 'bold', 'ink'),
      )}
    </AppText>
  );
}
