import type { Answers, Question } from '@tracker/domain/transfer/reading';
import { wordQuestion } from '@tracker/domain/transfer/wording';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';

const QUESTIONS: Record<Question['about'], { title: string; options: Record<string, Answers> }> = {
  unit: { title: 'Which unit?', options: { Kilograms: { unit: 'kg' }, Pounds: { unit: 'lb' } } },
  dateOrder: {
    title: 'Which comes first?',
    options: { 'Day, then month': { dateOrder: 'dmy' }, 'Month, then day': { dateOrder: 'mdy' } },
  },
};

interface QuestionStepProps {
  question: Question;
  onAnswer: (answers: Answers) => void;
  onBack: () => void;
}

export function QuestionStep({ question, onAnswer, onBack }: QuestionStepProps) {
  const { title, options } = QUESTIONS[question.about];
  return (
    <Screen title={title} back="Import" onBack={onBack}>
      <Text tone="settled">{wordQuestion(question)}</Text>
      <Surface>
        {Object.entries(options).map(([label, answers]) => (
          <Row key={label} chevron title={label} onPress={() => onAnswer(answers)} />
        ))}
      </Surface>
    </Screen>
  );
}
