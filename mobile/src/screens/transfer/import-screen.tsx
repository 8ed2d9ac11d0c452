import { ActivityIndicator } from 'react-native';
import { ProgressBar } from '@/components/charts/progress-bar';
import { Screen } from '@/components/layout/screen';
import { PickStep } from './pick-step';
import { QuestionStep } from './question-step';
import { Review } from './review';
import { useImport } from './use-import';

export function ImportScreen() {
  const { step, pick, answer, cancel, store, undo } = useImport();
  if (step.kind === 'pick') return <PickStep error={step.error} onPick={pick} onUndo={undo} />;
  if (step.kind === 'busy')
    return (
      <Screen title={step.title}>
        {step.share === undefined ? (
          <ActivityIndicator aria-label={step.title} />
        ) : (
          <ProgressBar label={step.title} share={step.share} />
        )}
      </Screen>
    );

  const { file, outcome } = step;
  return 'question' in outcome ? (
    <QuestionStep
      question={outcome.question}
      onAnswer={(answers) => answer(file, answers)}
      onBack={cancel}
    />
  ) : (
    <Review fileName={file.name} reading={outcome.reading} onImport={store} onBack={cancel} />
  );
}
