import { createRef, useImperativeHandle, useState, type Ref } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { MEASURES, type Measure } from '../../growth/types';
import { MeasureRow, type MeasureAnnotation } from './MeasureRow';
import type { MeasureFieldsState } from './useMeasureFields';

export interface MeasureFieldsHandle {
  focusMeasure(measure: Measure): void;
}

interface MeasureFieldsProps {
  fields: MeasureFieldsState;
  /** The input to focus on mount. */
  autoFocusMeasure?: Measure;
  getAnnotation(measure: Measure): MeasureAnnotation;
  ref?: Ref<MeasureFieldsHandle>;
}

/** The weight, height and head rows of a card. */
export function MeasureFields({
  fields,
  autoFocusMeasure,
  getAnnotation,
  ref,
}: MeasureFieldsProps) {
  const [activeMeasure, setActiveMeasure] = useState<Measure>();
  const [inputRefs] = useState(() => ({
    weight: createRef<TextInput>(),
    height: createRef<TextInput>(),
    head: createRef<TextInput>(),
  }));

  function focusMeasure(measure: Measure) {
    // Android's back button hides the keyboard but keeps the focus, and `focus` would do nothing.
    if (!Keyboard.isVisible()) inputRefs[measure].current?.blur();
    inputRefs[measure].current?.focus();
  }
  useImperativeHandle(ref, () => ({ focusMeasure }));

  function activateMeasure(measure: Measure) {
    if (measure === activeMeasure) return;
    setActiveMeasure(measure);
    fields.revealErrors();
  }

  return MEASURES.map((measure, index) => {
    const nextMeasure = MEASURES[index + 1];
    return (
      <MeasureRow
        key={measure}
        {...getAnnotation(measure)}
        fields={fields}
        measure={measure}
        // iOS recreates the input after the lock has hidden it, and would apply `autoFocus` again.
        autoFocus={measure === autoFocusMeasure && activeMeasure === undefined}
        isActive={measure === activeMeasure}
        inputRef={inputRefs[measure]}
        onActivate={() => activateMeasure(measure)}
        onNext={nextMeasure && (() => focusMeasure(nextMeasure))}
      />
    );
  });
}
