import { select, t } from '@lingui/core/macro';
import {
  ALL_OPTION,
  EACH_TABLE_OPTION,
  NONE_OPTION,
  type QuestionOption,
  type QuestionTopic,
} from '../../csv/questions';
import { getIndicatorLabel } from '../../text/labels';
import { getColumnName, shortenCell } from './importText';

export function describeQuestion(topic: QuestionTopic): string {
  const cell = 'example' in topic ? shortenCell(topic.example) : '';
  switch (topic.kind) {
    case 'babyName':
      return t`This file has several names. Whose rows do you want to import?`;
    case 'targetBaby':
      return t`This file names “${{ name: shortenCell(topic.name) }}”. Whose log should it go into?`;
    case 'dateColumn':
      return t`Which column says when each measurement was taken?`;
    case 'source': {
      const { measure } = topic;
      return select(measure, {
        weight: 'Which of these holds this child’s weight?',
        height: 'Which of these holds this child’s height?',
        other: 'Which of these holds this child’s head size?',
      });
    }
    case 'dateOrder':
      return t`Does the day or the month come first in “${cell}”?`;
    case 'ageUnit':
      return t`Which unit is the age “${cell}” in?`;
    case 'unit': {
      const column = shortenCell(topic.sourceName) || getIndicatorLabel(topic.measure);
      return t`Which unit is “${cell}” under “${column}” in?`;
    }
    case 'poundNotation':
      return t`Is “${cell}” decimal pounds, or pounds and ounces?`;
  }
}

export function getOptionLabel(
  { value, text, columnIndex }: QuestionOption,
  options: readonly QuestionOption[],
): string {
  if (text !== undefined) {
    if (columnIndex === undefined) return shortenCell(text);
    const isRepeated = options.some((option) => option.text === text && option.value !== value);
    return getColumnName(isRepeated ? '' : text, columnIndex);
  }
  const labels: Record<string, string> = {
    [ALL_OPTION.value]: t`All: it’s one child`,
    [NONE_OPTION.value]: t`None`,
    [EACH_TABLE_OPTION.value]: t`Each table has its own`,
    dayFirst: t`Day first`,
    monthFirst: t`Month first`,
    yearFirst: t`Year first`,
    days: t`Days`,
    weeks: t`Weeks`,
    months: t`Months`,
    years: t`Years`,
    decimalPounds: t`Decimal lb`,
    poundsAndOunces: t`lb and oz`,
  };
  // The remaining codes are unit symbols.
  return labels[value] ?? value;
}
