/** What a note can be about, the most pressing first. */
export const TOPICS = ['pain', 'illness', 'sleep', 'travel', 'technique', 'equipment', 'none'] as const;

export type Topic = (typeof TOPICS)[number];

const anyOf = (...patterns: string[]) => new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'g');

const JOINT = String.raw`(?:shoulder|knee|elbow|wrist|hip|neck|ankle|back|groin|tendon|joint|spine)s?`;
const GAP = String.raw`(?: \S+){0,3}? `;

/** Turns of phrase that borrow a topic's words, and good news about it. */
const FIGURES_OF_SPEECH = anyOf(
  String.raw`pain in the \w*(?:ass|arse|butt)|(?:pain|injury)[- ]free|sick (?:pump|of|session|workout)`,
  String.raw`(?:freezing|so|too|gym (?:is|was)) cold|cold (?:gym|garage|hands|bar|weather)`,
  String.raw`slept (?:\w+ )?(?:well|great|fine|like a (?:baby|log))|(?:good|great|enough|(?:[7-9]|1\d) ?h\w*(?: of)?)(?: nights?)? sleep`,
);

const SIGNS: Record<Exclude<Topic, 'none'>, RegExp> = {
  pain: anyOf(
    String.raw`pain\w*|hurt\w*|ach(?:e|es|ed|ing)|injur\w+|twinge\w*|tweak(?:ed)?|pinch\w*|niggl\w+|discomfort|ouch`,
    String.raw`(?:sp|st)rain\w*|spasm\w*|\w+itis|sciatica|impinge\w+|swollen|numb\w*|tingl\w+|stabbing|flar(?:e[- ]?up|ed up)`,
    String.raw`tor[en]|pulled (?:a muscle|my|something)|(?:rolled|twisted) my|felt${GAP}(?:pop|snap|tear)|si joint`,
    String.raw`${JOINT}${GAP}(?:sore|cranky|acting up|playing up|killing|bother\w+|irritat\w+|seized|tender|unhappy|issues?)`,
    String.raw`(?:sore|bad|dodgy|cranky) (?:left |right |lower )?${JOINT}`,
  ),
  illness: anyOf(
    String.raw`sick\w*|ill|illness|unwell|(?:a|head|bad|my|the|this) cold|flu|covid|fever\w*|virus|infection|antibiotics|bug`,
    String.raw`cough\w*|sneez\w+|sinus\w*|congest\w+|(?:runny|blocked|stuffy) nose|throat|under the weather|coming down with`,
    String.raw`nause\w+|vomit\w*|thr[eo]w\w* up|poisoning|migraine|headache`,
  ),
  sleep: anyOf(
    String.raw`sleep\w*|slept|insomnia|awake|woke|all[- ]nighter|night ?shifts?|up (?:all night|until|till|late)`,
    String.raw`(?:bad|late|short|rough|restless) nights?|\d ?h\w* last night`,
  ),
  travel: anyOf(
    String.raw`travel\w*|hotel|holidays?|vacation|trip|abroad|jet[- ]?lag\w*|flights?|flew (?:in|back|home)|airport|cruise|airbnb`,
    String.raw`out of town|on the road|away (?:at|for|from home)|visiting|long drive|journey`,
  ),
  technique: anyOf(
    String.raw`form|technique|depth|stance|grip|brac(?:e|ed|ing)|paus(?:e|ed|es)|tempo|eccentrics?|lock ?out|bar path|cues?`,
    String.raw`rom|range of motion|leg drive|arch|round(?:ed|ing)|cav(?:e|ed|ing)|tuck\w*|drift\w*|swing\w*|strict\w*|sloppy|cheat\w*|bounc\w+`,
    String.raw`touch and go|(?:half|partial) reps?|(?:high|low) bar|(?:hips?|heels?|butt|chest|elbows?) (?:up|in|out|sho+t|ris\w+|lift\w+|came)`,
  ),
  equipment: anyOf(
    String.raw`belt\w*|straps?|chalk|sleeves|wraps|shoes|bands?|machine|smith|cables?|pulley|stack|attachment|handles?|rope`,
    String.raw`rack|plates|seat|pin|setting|(?:kg|lb|ez|trap|safety|squat|different|new) bar|bar (?:is|was) (?:bent|slippery)`,
    String.raw`broken|out of order|in use|(?:was|were) taken|wobbly`,
  ),
};

/** `no pain`, `did not hurt`. To have had no sleep, or no chalk, is the news itself. */
const DENIAL = /\b(?:no|not|never|without|zero|\w+n'?t)(?: (?:any|more|much|really|feel|\w+ly))?(?: \w+)? $/;
const DENIABLE: readonly Topic[] = ['pain', 'illness'];

/** The built-in reading of an English note, by its words. */
export function topicOf(note: string): Topic {
  const text = note
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .replace(FIGURES_OF_SPEECH, (phrase, at: number, all: string) =>
      DENIAL.test(all.slice(0, at)) ? phrase : '.',
    );
  const isAbout = (topic: Topic) =>
    topic !== 'none' &&
    [...text.matchAll(SIGNS[topic])].some(
      ({ index }) => !DENIABLE.includes(topic) || !DENIAL.test(text.slice(0, index)),
    );
  return TOPICS.find(isAbout) ?? 'none';
}
