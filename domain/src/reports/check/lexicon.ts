const anyOf = (words: string) =>
  new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|')})\\b`, 'g');

/**
 * What a passage can assert, and the words that assert it; a dot stands for a space or a hyphen.
 * Earlier entries take their words first, so that "fell short" is a miss and not a decline.
 */
export const CLAIM_WORDS = {
  refused: anyOf('turned.down passed.on ignored rejected refused declined.(?:the|that|this)'),
  followed:
    anyOf(`followed as.(?:advised|suggested) took.the.advice (?:stuck|kept).to accepted appl(?:y|ied)
    adopted follow(?:ing)?`),
  missed: anyOf(`(?:fell|falls?|falling|fallen|came.up|coming.up).short short miss(?:e[sd]|ing)?
    fail(?:s|ed|ure)?(?!.to) (?:not|\\w+n.t).(?:quite.)?(?:reach|meet|hit|make)(?!.a.(?:new.)?(?:record|best|trend))
    (?:finish\\w+|ended|came.in|was|were).(?:under|below).(?:its|their|the|your).(?:targets?|plan) shortfall incomplete unfinished`),
  skipped: anyOf('skip\\w* left.out leav\\w+.out omitted dropped.from passed.over undone'),
  inRange: anyOf(
    '(?:(?:stay|remain)\\w*.)?(?:within|inside|in).(?:its.|the.|your.)?(?:rep.)?range',
  ),
  stalled: anyOf(
    'stall\\w* stuck plateau\\w* stagna\\w+ standstill hit.a.wall levell?ed.off (?:has|have).stopped',
  ),
  flat: anyOf(`no.(?:clear|real|measurable).(?:change|trend|movement|direction) no.change
    (?:not|\\w+n.t).(?:clearly.)?(?:changed?|moved?|budged?)(?!.(?:up|down)) held hold(?:s|ing)? steady flat
    unchanged stable match(?:es|ed|ing)? equal\\w* tie[sd]? tying (?:was|is|stayed).level same (?:stay|remain)(?:s|ed|ing)?(?!.(?:un\\w+|below|above|under|short|low|high|up|down)) maintained`),
  record: anyOf(
    'records? bests? prs? pbs? all.time highest heaviest strongest new.high never.been.\\w+er \\w+er.than.ever',
  ),
  reduced: anyOf('deload\\w* (?:reduced|light|lighter|easy).(?:days?|sessions?|week) eased'),
  completed: anyOf(
    'complet(?:e[sd]?|ing|ion) finish\\w* met in.full all.(?:your.|the.)?(?:reps|sets) (?:made|got)(?=\\s+(?:at|on).the.first) every.(?:planned.)?(?:rep|set)s?',
  ),
  working: anyOf('working works effective succe\\w+ on.track deliver\\w+ doing.its.job'),
  unknown: anyOf(
    'unknown untested untried unclear too.(?:early|soon|recent) yet.to.(?:be.)?(?:test|tr[yi])\\w* (?:not|\\w+n.t)(?:.yet|.been)*.(?:tested|tried|known|clear)',
  ),
  rebuilding: anyOf('rebuild\\w* reset\\w*'),
  returned: anyOf('return(?:ed|ing)? (?:came|coming|are|easing).back back.(?=after|from)'),
  abandoned: anyOf('early abandon\\w* quit'),
  trend: anyOf('(?:an?|clear|real).trend'),
  fatigued: anyOf('fatigue[sd]? tired\\w* exhaust\\w+'),
  up: anyOf(`up(?:wards?)? ris(?:e[sn]?|ing) rose increas\\w+ climb\\w* gain\\w* improv\\w+ heavier higher
    stronger progress\\w* advanc\\w+ grew grow\\w* better jump\\w* rais\\w+ above (?:well|just|far).over more ahead add(?:s|ed|ing)?
    exceed\\w* beat\\w* surpass\\w* forward high topp\\w+ soar\\w* surg\\w+`),
  down: anyOf(`down(?:wards?)? fell fall(?:s|en|ing)? drop\\w* declin\\w+ decreas\\w+ lower(?:ed)? lighter weak\\w+
    slip\\w* dip\\w* los[et] losing loss regress\\w* worse\\w* worst lowest below fewer less shorter under off.its behind
    reduc\\w+ slid\\w* backwards? low lag\\w* trail\\w*`),
};

/** Turns of phrase that hold a claim's word and make no claim. */
export const IDIOMS =
  anyOf(`(?:last|previous|earlier|old|former).(?:best|record) muscle.gain fat.loss
  (?:took|takes?|ma[dk]es?|end(?:s|ed)?|sum(?:s|med)?|show(?:s|ed)?|follow(?:ed)?).up adds?.up.to work\\w*.(?:out|through|on)
  progress(?=.(?:on\\s+)?(?:has|is|stalled|stopped)) following(?=.(?:the|its|a).(?!advice)) more.or.less once.more what.is.more at.best at.the.same.time
  still.holds behind.(?:it|that|this) looking.ahead`);

export type Claim = keyof typeof CLAIM_WORDS;
export type Stance = Claim | `not ${Claim}`;

/** Other ways to say the same. */
export const PARAPHRASES: Partial<Record<Stance, readonly Stance[]>> = {
  stalled: ['flat', 'not up'],
  flat: ['not up', 'not down'],
  missed: ['not completed'],
  skipped: ['not completed', 'missed'],
  completed: ['not missed'],
  refused: ['not followed'],
  'not followed': ['refused'],
  'not completed': ['missed'],
};

/** What follows from a claim, though it says less. */
export const CONSEQUENCES: Partial<Record<Stance, readonly Stance[]>> = {
  record: ['up'],
  up: ['not down', 'not stalled'],
  down: ['not up'],
  stalled: ['not record'],
  reduced: ['not down'],
};

/** Of sessions and of food, words that on a lift would mean different things. */
export const LOOSE_PARAPHRASES: Partial<Record<Stance, readonly Stance[]>> = {
  missed: ['skipped'],
  down: ['missed'],
};

export const NEGATION =
  /\b(?:not|no|never|without|neither|nor|none|hardly|stopped|rather than|instead of|failed to|yet to|almost|nearly|c[ao]mes? (?:off|out of)|broke|ended its)\b|n't\b/;

/** Subjects that have no placeholder. Here too, earlier entries take their words first. */
export const TOPIC_WORDS = {
  protein: anyOf('protein(?:.intake)?'),
  intake: anyOf('intake calori\\w+ diet'),
  bodyWeight: anyOf('body.?weight your.weight the.scale you.weighed'),
  readiness: anyOf('readiness'),
  sleep: anyOf('sleep\\w* slept'),
  soreness: anyOf('sore(?:ness)?'),
  energy: anyOf('energy'),
};

/** Words that a passage may use only where its facts do, and that have a reason of their own for refusing it. */
export const GUARDED_WORDS = {
  figure: anyOf(`zero one two three four five six seven eight nine ten eleven twelve \\w+teen
    (?:twen|thir|for|fif|six|seven|eigh|nine)ty hundreds? thousands? dozens? half quarter doubl\\w+ tripl\\w+ halved
    twice thrice second third fourth fifth sixth percent kgs? kilo\\w* lbs? pounds? grams? kcal minutes?
    (?:mon|tues|wednes|thurs|fri|satur|sun|yester|to)days? tomorrow weekend fortnight years? january february
    march april may june july august september october november december`),
  cause:
    anyOf(`because due.to caus\\w+ thanks.to owing.to as.a.result result(?:ed|ing).(?:in|from) le(?:d|ads?|ading).to
    therefore thus hence so why explain\\w* driven.by (?:which|that|this).(?:left|made|meant|kept|gave.you) gave.#.an? help\\w* contribut\\w+ paid.off reflect\\w* indicat\\w+`),
};

export const wordsIn = (text: string, pattern: RegExp): string[] => text.match(pattern) ?? [];
