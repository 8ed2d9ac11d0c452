import type { Equipment } from '../../schema/exercise';
import { toEnglish } from './translate';

/** Spellings of one thing, applied in order to lower-case singular words. */
const SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/\b(\w{3,})(press|curl|squat|raise|thrust|extension|morning|pulldown|pushdown)\b/g, '$1 $2'],
  [/\b(pull|push|chin|sit|step|press|muscle|get|v) up\b/g, '$1up'],
  [/\b(pull|push|press) down\b/g, '$1down'],
  [
    /\b(dead|skull|face|cross|kick|wood|pull) (lift|crusher|pull|over|back|chop|chopper|cutter|through|apart)\b/g,
    '$1$2',
  ],
  [/\b(db|dumb?ell?|dumbbel)\b/g, 'dumbbell'],
  [/\b(dl|dead(?! (bug|hang|stop)))\b/g, 'deadlift'],
  [/\brdl\b/g, 'romanian deadlift'],
  [/\bsldl\b|\bstiff\b(?! (leg|deadlift|arm))/g, 'stiff leg deadlift'],
  [/\bohp\b/g, 'overhead press'],
  [/\boh\b|\bover head\b/g, 'overhead'],
  [/\bbp\b/g, 'bench'],
  [/\bcg\b/g, 'close'],
  [/\bext\b/g, 'extension'],
  [/\b(incl?|inclined)\b/g, 'incline'],
  [/\bdeclined\b/g, 'decline'],
  [/\b(bi|tri)\b/g, '$1cep'],
  [/\bbentover\b/g, 'bent over'],
  [/\b(skullie|nose ?breaker)\b/g, 'skullcrusher'],
  [/\bpeck\b/g, 'pec'],
  [/\bpec dec\b|\bpecdeck\b/g, 'pec deck'],
  [/\b(bb|barbel)\b/g, 'barbell'],
  [/\b(kb|kettle bell)\b/g, 'kettlebell'],
  [/\b(ez|e z|sz)( curl)? ?bar\b/g, 'ez'],
  [/\b(trap|hex) ?bar\b/g, 'trapbar'],
  [/\b(t|v) bar\b/g, '$1bar'],
  [/\bsmith machine\b|\bmachine smith\b/g, 'smith'],
  [/\b(plate loaded|machine plate|hammer strength)\b/g, 'plateloaded machine'],
  [/\b(selector|selectorized|pin loaded|lever)\b/g, 'machine'],
  [/\bcable machine\b|\bpulley\b/g, 'cable'],
  [/\b(resistance band|banded)\b/g, 'band'],
  [/\b(bw|body weight)\b/g, 'bodyweight'],
  [/\b(single|one|1) (arm|hand|handed)\b|\bsa\b/g, 'onearm'],
  [/\b(two|both) (arm|hand|handed)\b/g, ''],
  [/\b(one|1) leg(ged)?\b/g, 'single leg'],
  [/\blegged\b/g, 'leg'],
  [/\b(reverse|supinated) grip\b/g, 'underhand'],
  [/\b(narrow|closed)\b/g, 'close'],
  [/\blaying\b/g, 'lying'],
  [/\bpall?off?\b/g, 'pallof'],
  [/\bcalve\b/g, 'calf'],
  [/\bforearm((?: \w+)?) curl\b/g, 'wrist$1 curl'],
  [/\blateral pull ?down\b/g, 'pulldown'],
  [/\bsitting\b/g, 'seated'],
  [/\bpause\b/g, 'paused'],
  [/\b(flye|flie)\b/g, 'fly'],
  [/\b(chest|pec|pectoral)((?: cable| dumbbell| machine)?) fly\b/g, '$2 fly'],
  [/\b(high|low) to (low|high)\b/g, '$1'],
  [/\brear (delt|deltoid)( reverse)?((?: \w+)?) fly\b/g, 'reverse$3 fly'],
  [/\b(side lateral|side|lat) raise\b/g, 'lateral raise'],
  [/\b(strict )?military( press)?\b/g, 'overhead press'],
  [/\b(seated|horizontal)((?: \w+){0,2} chest press)\b/g, '$2'],
  [/\b(incline|decline)((?: \w+){0,2}) chest press\b/g, '$1$2 press'],
  [/\bbench press\b/g, 'bench'],
  [/\bpressdown\b/g, 'pushdown'],
  [/\b(tricep(?: \w+)?) pulldown\b/g, '$1 pushdown'],
  [/\blat((?: \w+)?) pulldown\b/g, '$1 pulldown'],
  [/\b(ham|hammy|hamstring)( leg)? curl\b/g, 'leg curl'],
  [/\bbulgarian( squat| lunge| split squat)?\b/g, 'bulgarian split squat'],
  [/\bbicep((?: \w+)?) curl\b/g, '$1 curl'],
  [/\b(ab|ad)ductor\b/g, '$1duction'],
];

const EQUIPMENT_WORDS = new Map<string, Equipment>([
  ['barbell', 'barbell'],
  ['dumbbell', 'dumbbell'],
  ['machine', 'machine'],
  ['cable', 'cable'],
  ['bodyweight', 'bodyweight'],
  ['smith', 'smith'],
  ['ez', 'ezBar'],
  ['trapbar', 'trapBar'],
  ['kettlebell', 'kettlebell'],
  ['band', 'band'],
]);

const singular = (word: string) => word.replace(/(ch|ss)es$/, '$1').replace(/^(\w+[^s])s$/, '$1');

const tokensOf = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['’](?=s\b)/g, '')
    .replace(/ı/g, 'i')
    .replace(/ß/g, 'ss')
    .replace(/&/g, ' and ')
    .split(/[\s!-/:-@[-`{-~–—’°]+/)
    .filter(Boolean);

/** The words of a text as it was written, in lower case and singular. */
export const plainWordsOf = (text: string) => tokensOf(text).map(singular);

/** The words of an exercise's name, each in one spelling: `DB Flyes` gives `dumbbell`, `fly`. */
export const wordsOf = (name: string) =>
  SPELLINGS.reduce(
    (text, [spelling, standard]) => text.replace(spelling, standard),
    // Only in brackets is a bar a barbell. Elsewhere it may be a handle, or a bar to hang from.
    toEnglish(tokensOf(name.replace(/\(bar\)/i, ' barbell')))
      .map(singular)
      .join(' '),
  )
    .split(' ')
    .filter(Boolean);

export const equipmentNamedBy = (word: string) => EQUIPMENT_WORDS.get(word);
