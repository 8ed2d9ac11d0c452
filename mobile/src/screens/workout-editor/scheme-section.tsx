import { useState } from 'react';
import { lastOf } from '@tracker/domain/collections';
import { setCountOf, topTargetOf } from '@tracker/domain/prescription/scheme';
import type { LiftSetup } from '@tracker/domain/prescription/setup';
import { asLoaded } from '@tracker/domain/prescription/weeks';
import { setWeights } from '@tracker/domain/prescription/weights';
import { withLine, type SchemePart } from '@tracker/domain/program/edit/edit-schemes';
import { MAX_SETS } from '@tracker/domain/schema/fields';
import type { PlannedExercise } from '@tracker/domain/schema/plan';
import type { Scheme } from '@tracker/domain/schema/prescription';
import { formatLoad } from '@tracker/domain/wording/loads';
import { formatFullScheme } from '@tracker/domain/wording/schemes';
import { IconButton } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { MenuButton, type MenuAction } from '@/components/overlays/menu';
import { LineSheet } from './line-sheet';

interface SchemeSectionProps {
  planned: PlannedExercise;
  part: SchemePart;
  /** The week or stage before it. */
  previous?: SchemePart;
  setup: LiftSetup;
  onChange: (scheme: Scheme, undo?: string) => void;
}

/** One list of sets, a line for each group of like ones, beside the weight that it comes to. */
export function SchemeSection({ planned, part, previous, setup, onChange }: SchemeSectionProps) {
  const [editing, setEditing] = useState<number>();
  const { title, scheme } = part;
  const [unit, { loading, measure = 'reps' }] = [setup.rack.id, setup.exercise];
  const weightsKg = scheme.length
    ? setWeights(asLoaded(planned, { ...planned, scheme }, setup), setup)
    : [];
  const weightOfLine = (line: number) =>
    weightsKg[setCountOf({ scheme: scheme.slice(0, line) })] ?? 0;
  const canEmpty = part.week !== undefined || part.stage !== undefined;
  const room = MAX_SETS - setCountOf({ scheme }) + (scheme[editing ?? -1]?.count ?? 0);
  const group = scheme[editing ?? -1] ?? { ...(lastOf(scheme) ?? topTargetOf(planned)), count: 1 };
  const actions: MenuAction[] = [
    {
      label: `Same as ${part.stage === undefined ? 'the week' : 'the stage'} before`,
      icon: 'copy-outline',
      disabled: !previous,
      onPress: () => previous && onChange(previous.scheme, 'Sets copied'),
    },
    {
      label: part.stage === undefined ? 'Leave out this week' : 'Remove stage',
      icon: 'trash-outline',
      destructive: true,
      disabled: !scheme.length,
      onPress: () => onChange([], 'Sets removed'),
    },
  ];

  return (
    <Section title={title} trailing={canEmpty && <MenuButton title={title} actions={actions} />}>
      <Surface role="group" aria-label={title}>
        {scheme.map((own, line) => {
          const text = formatFullScheme({ scheme: [own] }, unit);
          return (
            <Row
              key={line}
              title={text}
              value={formatLoad(weightOfLine(line), unit, loading)}
              onPress={() => setEditing(line)}
              trailing={
                (canEmpty || scheme.length > 1) && (
                  <IconButton
                    icon="close"
                    label={`Remove ${text}`}
                    tone="caption"
                    onPress={() => onChange(withLine(scheme, line, []), 'Sets removed')}
                  />
                )
              }
            />
          );
        })}
        <Row
          title="Add sets"
          tone="caption"
          disabled={setCountOf({ scheme }) >= MAX_SETS}
          onPress={() => setEditing(scheme.length)}
        />
      </Surface>
      {editing !== undefined && (
        <LineSheet
          title={title}
          group={group}
          measure={measure}
          room={room}
          onSave={(lines) => onChange(withLine(scheme, editing, lines))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
