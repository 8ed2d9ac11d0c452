import { BusyStep } from './busy-step';
import { PickStep } from './pick-step';
import { QuestionStep } from './question-step';
import { RestoreStep } from './restore-step';
import { Review } from './review';
import { useImport } from './use-import';

export function ImportScreen() {
  const { step, pick, answer, cancel, store, restore, undo } = useImport();
  if (step.kind === 'pick') return <PickStep error={step.error} onPick={pick} onUndo={undo} />;
  if (step.kind === 'busy') return <BusyStep {...step} />;
  if (step.kind === 'backup')
    return (
      <RestoreStep
        backup={step.backup}
        onRestore={(withSetup) => restore(step.backup, withSetup)}
        onBack={cancel}
      />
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
