import type { ReportContent } from '@tracker/domain/schema/report';

// A second opinion on finished reports. It shares no code or word list with the fact check, and
// sees no placeholder: it compares the text that the athlete gets with the text that code wrote.

const NUMBER_WORDS =
  'zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\w+teen|twenty|thirty|forty|fifty|sixty|hundred|thousand|half|twice|double|triple|second|third';
const CALENDAR_WORDS =
  'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|\\w+(?:uary|ember|ober)|(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const FIGURE = new RegExp(
  `\\d+(?:[.,]\\d+)*(?: ?(?:kg|lb|kcal|g)\\b|%)?|\\b(?:${NUMBER_WORDS}|${CALENDAR_WORDS})\\b`,
  'g',
);

const sentencesIn = (text: string) => text.toLowerCase().replaceAll('\\', '').split(/\.\s+/);

/** Each figure with the lift named last before it in its sentence, or failing that first after it. */
function figuresIn(text: string, lifts: readonly string[]) {
  return sentencesIn(text).flatMap((sentence) => {
    let rest = sentence;
    const mentions: { at: number; lift: string }[] = [];
    for (const lift of lifts)
      rest = rest.replaceAll(lift, (_, at: number) => {
        mentions.push({ at, lift });
        return ' '.repeat(lift.length);
      });
    mentions.sort((a, b) => a.at - b.at);
    return [...rest.matchAll(FIGURE)].map(({ 0: figure, index }) => ({
      figure,
      lift: (mentions.filter(({ at }) => at < index).pop() ?? mentions[0])?.lift,
    }));
  });
}

/** The figures of `text` that `source` does not have, or gives to another lift. */
export function unsupportedFigures(text: string, source: string, liftNames: readonly string[]) {
  const lifts = liftNames.map((name) => name.toLowerCase()).sort((a, b) => b.length - a.length);
  const known = figuresIn(source, lifts);
  return figuresIn(text, lifts)
    .filter(
      (said) =>
        !known.some(
          ({ figure, lift }) =>
            figure === said.figure && (lift === undefined || lift === said.lift),
        ),
    )
    .map(({ figure, lift }) => (lift ? `${figure} (${lift})` : figure));
}

/** A verdict may draw on headlines that the built-in verdict left out, so they are given apart. */
export function auditReport(
  written: ReportContent,
  builtIn: ReportContent,
  headlines: string,
  liftNames: readonly string[],
) {
  return [
    ...unsupportedFigures(written.verdict, headlines, liftNames),
    ...written.sections.flatMap(({ body }, place) =>
      unsupportedFigures(body, builtIn.sections[place]?.body ?? '', liftNames),
    ),
  ];
}
