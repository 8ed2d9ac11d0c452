import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { unitOf } from '@tracker/domain/logbook/settings';
import { cycleOfDraft } from '@tracker/domain/program/cycle';
import { startProgram } from '@tracker/domain/program/edit/programs';
import {
  draftFromLibrary,
  proposedBases,
  type ProgramChoices,
} from '@tracker/domain/program/library/draft';
import { startFields, startForm, wordOrigin } from '@tracker/domain/program/library/form';
import { daysOf, templateOf, testDaysOf } from '@tracker/domain/program/library/library';
import type { ProgramTemplate } from '@tracker/domain/program/library/template';
import { Button } from '@/components/controls/button';
import { FieldPair } from '@/components/forms/field-pair';
import { FormChips, FormDateTime, FormField, useZodForm } from '@/components/forms/form';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Text } from '@/components/text';
import { WeekChips, WeekWorkouts } from '@/screens/program/cycle-week';
import { DECIMAL } from '@/screens/workout-editor/fields';
import { newId } from '@/services/ids';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';

const pairsOf = <Item,>(items: readonly Item[]) =>
  items.flatMap((_, place) => (place % 2 ? [] : [items.slice(place, place + 2)]));

interface StartProgramProps {
  template: ProgramTemplate;
  days: number;
  /** The date of the goal that led here. */
  testOn: string | undefined;
}

function StartProgram({ template, days, testOn }: StartProgramProps) {
  const logbook = useLogbook();
  const today = useToday();
  const commit = useCommit();
  const unit = unitOf(logbook);
  const [id] = useState(newId);
  const [week, setWeek] = useState(0);
  const schema = startForm(template, unit, today);
  const form = useZodForm(schema, startFields(logbook, template, today, days, testOn));
  const { control } = form;

  const draftOf = (choices: Omit<ProgramChoices, 'id'>) =>
    draftFromLibrary(logbook, template, { id, ...choices }, today);
  const typed = schema.safeParse(useWatch({ control })).data;
  const draft = typed && draftOf(typed);
  const cycle = draft ? cycleOfDraft(logbook, draft, today) : [];
  const shown = Math.min(week, cycle.length - 1);
  const bases = proposedBases(logbook, template, today);
  const offered = daysOf(template);
  const start = form.handleSubmit((choices) => {
    const agreed = draftOf(choices);
    if (
      agreed &&
      commit(startProgram(logbook, agreed, today), { undo: `${template.name} started` })
    )
      router.dismissTo('/');
  });

  return (
    <Screen
      title={template.name}
      fact={template.author && `By ${template.author}, who has no part in this app`}
      back="Library"
      footer={<Button label="Start this program" onPress={start} />}
    >
      <Text tone="settled">{`${template.description} The program that you have now is saved.`}</Text>
      {offered.length > 1 && (
        <FormChips
          fill
          control={control}
          name="daysPerWeek"
          label="Days a week"
          options={offered.map((value) => ({ value, label: String(value) }))}
        />
      )}
      {testDaysOf(template, today) && (
        <FormDateTime control={control} name="testOn" mode="date" label="Test day" />
      )}
      {bases.length > 0 && (
        <Section title={template.baseName}>
          {pairsOf(bases).map((pair, row) => (
            <FieldPair key={row}>
              {pair.map((base) => (
                <FormField
                  key={base.exercise.id}
                  {...DECIMAL}
                  control={control}
                  name={`basesKg.${base.exercise.id}`}
                  label={base.exercise.name}
                  suffix={unit}
                  hint={wordOrigin(base, unit, today)}
                />
              ))}
            </FieldPair>
          ))}
        </Section>
      )}
      <Section title={cycle.length > 1 ? 'The cycle' : 'The week'}>
        {!draft && <Text variant="aside">It shows once every field above is right.</Text>}
        <WeekChips cycle={cycle} value={shown} onChange={setWeek} />
        <WeekWorkouts week={cycle[shown]} />
      </Section>
    </Screen>
  );
}

/** A library program in the athlete's own weights. Nothing changes until they start it. */
export function StartProgramScreen() {
  const { id, days, testOn } = useLocalSearchParams<{
    id: string;
    days?: string;
    testOn?: string;
  }>();
  const template = templateOf(id);
  return template ? (
    <StartProgram template={template} days={Number(days) || 4} testOn={testOn} />
  ) : (
    <Screen title="Not in the library" back="Library" />
  );
}
