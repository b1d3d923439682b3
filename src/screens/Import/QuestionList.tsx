import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Segments } from '../../components/Segments';
import type { Question } from '../../csv/questions';
import { SPACING } from '../../styles/tokens';
import { describeQuestion, getOptionLabel } from './questionText';

interface QuestionListProps {
  questions: readonly Question[];
  onAnswer(questionId: string, answer: string): void;
}

export function QuestionList({ questions, onAnswer }: QuestionListProps) {
  if (questions.length === 0) return null;
  return (
    <ListCard>
      {questions.map(({ id, topic, options, answer }) => (
        <View key={id} style={styles.question}>
          <View style={styles.title}>
            {answer === undefined && <Icon name="help-circle" size={20} color="notice" />}
            <AppText
              weight="semibold"
              color={answer === undefined ? 'notice' : 'ink'}
              style={styles.text}
            >
              {describeQuestion(topic)}
            </AppText>
          </View>
          <Segments
            label={describeQuestion(topic)}
            options={options.map((option) => ({
              value: option.value,
              label: getOptionLabel(option, options),
            }))}
            value={answer}
            onSelect={(value) => onAnswer(id, value)}
          />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm, padding: SPACING.md },
  title: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
