import type { Period } from '@tracker/domain/reports/periods';
import type { ReportLift, ReportRow, ReportSection } from '@tracker/domain/schema/report';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Sparkline } from '@/components/charts/sparkline';
import { Row } from '@/components/layout/row';
import { Rows, Surface } from '@/components/layout/surface';
import { ActionRow } from './action-row';
import { CalorieRow } from './calorie-row';
import { DaysTrained, MuscleBars, StrengthCurve, WeightCurve } from './pictures';
import { Prose } from './prose';

interface FactsProps extends ReportRow, Pick<ReportLift, 'sparkline'> {
  isLink: boolean;
}

function Facts({ name, lines, exerciseId, sparkline = [], isLink }: FactsProps) {
  return (
    <Row
      title={name}
      subtitle={lines.length > 0 ? lines.join('\n') : undefined}
      accessory={sparkline.length > 1 && <Sparkline values={sparkline} />}
      onPress={isLink && exerciseId ? () => router.push(`/records/${exerciseId}`) : undefined}
    />
  );
}

interface SectionBodyProps {
  section: ReportSection;
  period: Period;
  /** A sheet would stay on top of a page that it opened. */
  isInSheet?: boolean;
}

export function SectionBody({ section, period, isInSheet }: SectionBodyProps) {
  const { rows = [], actions = [], lifts = [], daysTrained, muscles, body } = section;
  return (
    <>
      {actions.length > 0 && (
        <Surface>
          {actions.map(({ calories, ...action }, place) =>
            calories ? (
              <CalorieRow key={place} {...action} change={calories} period={period} />
            ) : (
              <ActionRow key={place} action={action} />
            ),
          )}
        </Surface>
      )}
      {lifts.length + rows.length > 0 && (
        <Rows>
          {lifts.map((lift, place) => (
            <View key={`lift ${place}`}>
              <Facts {...lift} isLink={!isInSheet} />
              {!lift.sparkline && <StrengthCurve exerciseId={lift.exerciseId} period={period} />}
            </View>
          ))}
          {rows.map((row, place) => (
            <Facts key={place} {...row} isLink={!isInSheet} />
          ))}
        </Rows>
      )}
      {daysTrained && <DaysTrained dates={daysTrained} period={period} />}
      {muscles && <MuscleBars muscles={muscles} />}
      {section.hasWeightTrend && <WeightCurve period={period} />}
      {!!body && <Prose markdown={body} />}
    </>
  );
}
