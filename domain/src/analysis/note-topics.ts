/** What a note can be about, the most pressing first. */
export const TOPICS = [
  'pain',
  'illness',
  'sleep',
  'travel',
  'technique',
  'equipment',
  'none',
] as const;

export type Topic = (typeof TOPICS)[number];

const anyOf = (...patterns: string[]) => new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'g');

const JOINT = String.raw`(?:shoulder|knee|elbow|wrist|hip|neck|ankle|back|groin|tendon|joint|spine)s?`;
const GAP = String.raw`(?: (?!not? |\w+n't )\S+){0,3}? `;

/** Turns of phrase that borrow a topic's words, and good news about it. */
const FIGURES_OF_SPEECH = anyOf(
  String.raw`pain in the \w*(?:ass|arse|butt)|(?:pain|injury)[- ]free|sick (?:pump|of|session|workout)`,
  String.raw`(?:freezing|so|too|gym (?:is|was)) cold|cold (?:gym|garage|hands|bar|weather)`,
  String.raw`slept (?:\w+ )?(?:well|great|fine|like a (?:baby|log))|(?:good|great|enough|(?:[7-9]|1\d) ?h\w*(?: of)?)(?: nights?)? sleep`,
);

const SIGNS: Record<Exclude<Topic, 'none'>, RegExp> = {
  pain: anyOf(
    String.raw`pain\w*|hurt\w*|ach(?:e|es|ed|ing)|injur\w+|twinge\w*|tweak(?:ed)?|pinch\w*|niggl\w+|discomfort|ouch`,
    String.raw`throb\w*|winc\w+|splints|ibuprofen|(?:burning|shooting) down|sharp (?:feeling|sensation)|about to tear`,
    String.raw`(?:sp|st)rain\w*|spasm\w*|(?!bronch|tonsil|sinus|laryng|gastr)\w+itis|sciatica|impinge\w+|swollen|numb\w*|tingl\w+|stabbing|flar(?:e[- ]?up|ed up)`,
    String.raw`tor[en]|pulled (?:a muscle|my|something)|(?:rolled|twisted) my|felt${GAP}(?:pop|snap|tear)|si joint`,
    String.raw`${JOINT}${GAP}(?:sore|cranky|acting up|playing up|killing|bother\w+|irritat\w+|seized|tender|unhappy|issues?)`,
    String.raw`(?:sore|bad|dodgy|cranky) (?:left |right |lower )?${JOINT}`,
  ),
  illness: anyOf(
    String.raw`sick\w*|ill|illness|unwell|not feeling well|(?:a|head|bad|my|the|this) cold|flu|covid|fever\w*|virus|infection|antibiotics|bug`,
    String.raw`(?:bronch|tonsill|laryng|gastr\w*)itis|\w+virus|snot\w*|shiver\w*|glands|(?:dodgy|upset|bad) stomach`,
    String.raw`cough\w*|sneez\w+|sinus\w*|congest\w+|(?:runny|blocked|stuffy) nose|throat|under the weather|coming down with`,
    String.raw`nause\w+|vomit\w*|thr[eo]w\w* up|poisoning|migraine|headache`,
  ),
  sleep: anyOf(
    String.raw`sleep\w*|slept|insomnia|awake|woke|all[- ]nighter|night ?shifts?|up (?:(?:all|half the) night|until|till|late)`,
    String.raw`asleep|stayed up|bed at|tossed and turned|till dawn`,
    String.raw`(?:bad|late|short|rough|restless) nights?|\d ?h\w* last night`,
  ),
  travel: anyOf(
    String.raw`travel\w*|hotel|holidays?|vacation|trip|abroad|jet[- ]?lag\w*|flights?|flew (?:in|back|home)|airport|cruise|airbnb`,
    String.raw`out of town|on the road|away (?:at|for|from home)|visiting|long drive|journey`,
    String.raw`landed|layover|resort|camping|backpacking|drop[- ]in|hours in the car`,
  ),
  technique: anyOf(
    String.raw`form|technique|depth|stance|grip|brac(?:e|ed|ing)|paus(?:e|ed|es)|tempo|eccentrics?|lock ?out|bar path|cues?`,
    String.raw`rom|range of motion|leg drive|arch|round(?:ed|ing)|cav(?:e|ed|ing)|tuck\w*|drift\w*|swing\w*|strict\w*|sloppy|cheat\w*|bounc\w+`,
    String.raw`momentum|hitch\w*|slack|squeez\w+|flar(?:ed|ing)|tightness in the hole`,
    String.raw`touch and go|(?:half|partial) reps?|(?:high|low) bar|(?:hips?|heels?|butt|chest|elbows?) (?:up|in|out|sho+t|ris\w+|lift\w+|came)`,
  ),
  equipment: anyOf(
    String.raw`belt\w*|straps?|chalk|sleeves|wraps|shoes|bands?|machine|smith|cables?|pulley|stack|attachment|handles?|rope`,
    String.raw`knurl\w*|notch|slingshot|hex bar|cybex|technogym|hammer strength`,
    String.raw`rack|plates|seat|pin|setting|(?:kg|lb|ez|trap|safety|squat|different|new) bar|bar (?:is|was) (?:bent|slippery)`,
    String.raw`broken|out of order|in use|(?:was|were) taken|wobbly`,
  ),
};

/** A joint that is named in no cue, exercise or good news is being complained of, in whatever words. */
const SORE_SPOT = new RegExp(
  String.raw`\b(?:(?:knee|elbow|wrist|hip|ankle|tendon|joint|rib|shin)s?|shoulder|neck|groin|spine|achilles|(?:my|low|lower) back)\b(?! (?:press|thrust|curl|raise|hinge|a[bd]duct|day|work))`,
);
const GOOD_NEWS = /(?<!(?:not|n't)(?: \w+)? )\b(?:fine|good|great|ok|okay|better|strong|happy)\b/;

/** `no pain`, `did not hurt`. To have had no sleep, or no chalk, is the news itself. */
const DENIAL = new RegExp(
  String.raw`\b(?:no|not|without|zero|(?:did|does|do|is|was)n'?t)(?: (?:any|more|much|really|feel|have|get|left|right|lower|\w+ or|${JOINT}))* $`,
);
const DENIABLE: readonly Topic[] = ['pain', 'illness'];

const isAbout = (text: string, topic: Exclude<Topic, 'none'>) =>
  [...text.matchAll(SIGNS[topic])].some(
    ({ index }) => !DENIABLE.includes(topic) || !DENIAL.test(text.slice(0, index)),
  );

/** The built-in reading of an English note. Nothing where it knows none of the words. */
function topicByRules(note: string): Topic | undefined {
  const typed = note.toLowerCase().replace(/’/g, "'").replace(/\s+/g, ' ');
  const meant = typed.replace(FIGURES_OF_SPEECH, (phrase, at: number) =>
    DENIAL.test(typed.slice(0, at)) ? phrase : '.',
  );
  const hasSigns = Object.values(SIGNS).some((signs) => typed.search(signs) >= 0);
  if (hasSigns) return TOPICS.find((topic) => topic === 'none' || isAbout(meant, topic));
  return SORE_SPOT.test(typed) && !GOOD_NEWS.test(typed) ? 'pain' : undefined;
}

/**
 * A note's topic, by the rules and by a model's reading if there is one. A small model is wrong more
 * often than the rules are, so it decides only where they cannot, or where it finds pain in a problem.
 */
export function topicOf(note: string, byModel?: Topic): Topic {
  const byRules = topicByRules(note);
  if (byRules === undefined) return byModel ?? 'none';
  return byModel === 'pain' && byRules !== 'none' ? byModel : byRules;
}

/** Whether a model's reading could change a note's topic. */
export const isOpenToModel = (note: string) => topicOf(note, 'pain') !== topicOf(note);
