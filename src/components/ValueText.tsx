import { Fragment, memo } from 'react';
import { useFormatter } from '../contexts/FormatterContext';
import type { Indicator } from '../growth/types';
import { AppText, type AppTextProps } from './AppText';

const NO_BREAK_SPACE = '\u00a0';

interface ValueTextProps extends AppTextProps {
  indicator: Indicator;
  /** In SI units; a dash is shown without it. */
  value: number | undefined;
}

/** A bold value with smaller units. */
export const ValueText = memo(function ValueText({
  indicator,
  value,
  ...textProps
}: ValueTextProps) {
  const formatter = useFormatter();
  if (value === undefined) {
    return (
      <AppText size="label" color="softInk" {...textProps}>
        –
      </AppText>
    );
  }
  const parts = formatter.formatValueParts(indicator, value);
  return (
    <AppText size="label" weight="bold" {...textProps}>
      {parts.map(({ number, unit }, index) => (
        <Fragment key={unit}>
          {number}
          {unit !== '' && (
            <AppText
              size="caption"
              color="softInk"
              maxFontSizeMultiplier={textProps.maxFontSizeMultiplier}
            >
              {NO_BREAK_SPACE + unit + (index < parts.length - 1 ? ' ' : '')}
            </AppText>
          )}
        </Fragment>
      ))}
    </AppText>
  );
});
