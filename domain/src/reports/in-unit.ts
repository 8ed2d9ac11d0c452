import { exerciseOf } from '../catalog/lookup';
import { fromKg, toKg } from '../loads/units';
import type { Logbook } from '../logbook/logbook';
import { gridOf, unitOf } from '../logbook/settings';
import type { Unit } from '../schema/athlete';
import type { ReportAction, ReportContent, ReportRow, ReportSection } from '../schema/report';
import { formatWeight } from '../wording/loads';

const WEIGHT = /(\d[\d,]*(?:\.\d+)?) (kg|lb)\b/;
const QUOTATION = /“[^”]*”/;
const escaped = (text: string) => text.replace(/[^\w ]/g, '\\$&');

/** `61.23 kg` was lifted as 135 lb, and must not come back as 134.99. */
function kgMeant(written: string, from: Unit, to: Unit) {
  const amount = Number(written.replace(/,/g, ''));
  const kg = toKg(amount, from);
  const roundKg = toKg(Math.round(2 * fromKg(kg, to)) / 2, to);
  return fromKg(roundKg, from) === amount ? roundKg : kg;
}

/** Restates a text's weights in the athlete's unit. Their own words, quoted or in a name, stay. */
function restater(logbook: Logbook) {
  const { exercise, workout } = logbook.tables;
  const names = [...exercise.values(), ...workout.values()]
    .map(({ name }) => name)
    .filter((name) => WEIGHT.test(name));
  const pattern = new RegExp(
    [...names.map(escaped), QUOTATION.source, WEIGHT.source].join('|'),
    'gi',
  );
  const unit = unitOf(logbook);
  return (text: string, fit = (kg: number) => kg) =>
    text.replace(pattern, (found, amount: string | undefined, from: Unit) => {
      if (amount === undefined || from === unit) return found;
      return formatWeight(fit(kgMeant(amount, from, unit)), unit);
    });
}

/** A report as it reads in today's unit, whichever it was written in. */
export function inAthletesUnit(logbook: Logbook, content: ReportContent): ReportContent {
  const restate = restater(logbook);
  const row = <Row extends ReportRow>(each: Row) => ({
    ...each,
    name: restate(each.name),
    lines: each.lines.map((line) => restate(line)),
  });
  // An action's first line is its load, which must be one that can be put on the bar.
  const action = (each: ReportAction) => {
    const grid = gridOf(logbook, exerciseOf(logbook, each.aim?.exerciseId ?? ''));

    const lines = each.lines.map((line, place) =>
      restate(line, place === 0 ? grid.nearest : undefined),
    );
    return { ...each, title: restate(each.title, grid.nearest), lines };
  };
  const section = (each: ReportSection) => ({
    ...each,
    rows: each.rows?.map(row),
    lifts: each.lifts?.map(row),
    actions: each.actions?.map(action),
    body: each.body && restate(each.body),
  });
  return {
    ...content,
    verdict: restate(content.verdict),
    sections: content.sections.map(section),
    questions: content.questions?.map(section),
  };
}
