import { CLAIM_WORDS, TOPIC_WORDS, wordsIn } from './lexicon';

/** Grammar, verbs and nouns that claim nothing by themselves. */
const PLAIN_WORDS = new Set(
  `
  a about across after against all along alongside also although among an and another any are
  around as at away back be been before being between both but by can could despite did do does
  doing done during each either even for from had has have having here how however in into is it
  its itself just meanwhile neither never no nor not now of off on only onto or other others out over
  own past rather since some still such than that the their them then there these they this those
  though through throughout to toward towards up upon versus was were what when where whereas
  which while with within without yet you your yours
  add added amount amounted ate attempted averaged averages averaging based began begun belong
  belonged belongs bring bringing brings brought came come comes coming compared continue
  continued continues count counted counts cover covered covering covers dates dating eat eating
  end ended ending ends failed find finds gave get gets getting give given gives giving go goes
  going gone got hit hits hitting keep keeping keeps kept land landed leads leave leaves leaving
  led lifted lifting log logged logging looking looks made make makes making manage managed
  managing mean means measured move moved moves moving outweigh passed passing perform performed
  produce produced producing put puts putting ran rate rated reach reached reaches reaching read
  reads receive received recorded remain remained remaining remains repeated repeating reported
  rested run running runs sat saw say says scored see seen show showed showing shown shows sit
  sits sitting stand standing stands stay stayed staying stays stood stopped take taken takes
  taking tell took total totalled train trained trended trending tried weighed went
  advice approximately attempt attendance average break change comparison currently day days
  earlier effort empty estimate estimated exercise exercises figure first goal ground guide hand highlight highs last
  later latest level lift lifts line little load loads longer main mark mixed month near nearby new news
  next normal overall part period personal plan planned previous previously prior questions
  reading recent recently rep reps result results roughly score scores session sessions set sets
  step strength suggested suggestion target targets time training trend try typical usual view volume
  week weekly weeks weight work workout workouts worth
`
    .trim()
    .split(/\s+/),
);

const WORD = /[a-z]+/g;
const SUFFIX = /n't|'(?:s|ve|re)\b/g;

/**
 * Whether a passage has a word that is not its facts', not plain, and not a claim or topic that the
 * check can weigh. No list of forbidden words could hold everything that a model might make up.
 */
export function hasStrangeWord(words: string, given: string) {
  const unweighed = [...Object.values(CLAIM_WORDS), ...Object.values(TOPIC_WORDS)].reduce(
    (rest, pattern) => rest.replace(pattern, ' '),
    words,
  );
  const own = wordsIn(given, WORD);
  return wordsIn(unweighed.replace(SUFFIX, ''), WORD).some(
    (word) => !PLAIN_WORDS.has(word) && !own.includes(word),
  );
}
