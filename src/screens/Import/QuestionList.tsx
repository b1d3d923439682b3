import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { createOptions, type Option } from '../../components/options';
import { Segments } from '../../components/Segments';
import { describeQuestion, QUESTION_TOPICS } from '../../csv/importPlan';
import { WEIGHT_UNITS } from '../../csv/quantity';
import type { ImportAnswers, ImportQuestions } from '../../csv/readRows';
import { MAX_BABIES } from '../../records/limits';

function listOptions(topic: keyof ImportAnswers, examples: string[]): Option<string>[] {
  switch (topic) {
    case 'child':
      // A column that was wrongly taken for names can hold thousands of distinct values.
      return createOptions(examples.slice(0, MAX_BABIES));
    case 'dateOrder':
      return createOptions(['dayFirst', 'monthFirst'], {
        dayFirst: 'Day first',
        monthFirst: 'Month first',
      });
    case 'weightUnit':
      return createOptions(WEIGHT_UNITS);
    case 'lengthUnit':
      return createOptions(['cm', 'mm', 'in']);
  }
}

interface QuestionListProps {
  questions: ImportQuestions;
  answers: ImportAnswers;
  onChange(answers: ImportAnswers): void;
}

export function QuestionList({ questions, answers, onChange }: QuestionListProps) {
  return QUESTION_TOPICS.map((topic) => {
    const examples = questions[topic];
    if (!examples) return null;
    const question = describeQuestion(topic, examples);
    return (
      <Card key={topic} isPadded>
        <AppText weight="semibold">{question}</AppText>
        <Segments
          label={question}
          options={listOptions(topic, examples)}
          value={answers[topic]}
          onSelect={(answer) => onChange({ ...answers, [topic]: answer })}
        />
      </Card>
    );
  });
}
