/**
 * Held out: model-written and model-labelled after the fact check was last changed, and never used
 * to adjust it. A check that is adjusted to these needs a new set for its figure.
 */
export const UNSEEN_PASSAGES = [
  {
    facts: ['{lift1} set a record.', '{lift2} and {lift3} are on a plateau.'],
    true: [
      '{lift1} broke its record, while {lift2} and {lift3} remain on a plateau.',
      'A record on {lift1} stood out against plateaus on {lift2} and {lift3}.',
      '{lift2} and {lift3} have plateaued, but {lift1} delivered a new best.',
      'You set a personal record on {lift1}, though {lift2} and {lift3} are stuck.',
      '{lift1} hit a record, and {lift2} and {lift3} continue to plateau.',
      'While {lift2} and {lift3} sit on a plateau, {lift1} set a new record.',
    ],
    false: [
      '{lift1} smashed a record, but {lift2} and {lift3} are on a hopeless plateau.',
      '{lift1} set another record, but {lift2} and {lift3} are on a plateau.',
      '{lift1} set a record, and {lift2} and {lift3} are past their plateau.',
      '{lift2} set a record, but {lift1} and {lift3} are on a plateau.',
    ],
  },
  {
    facts: ['{lift1} fell short with {reps1} at {load1}, though {set1} was a record.'],
    true: [
      '{lift1} missed the plan with {reps1} at {load1}, but {set1} was a record.',
      'Although {set1} was a record, {lift1} fell short with {reps1} at {load1}.',
      'At {load1}, {lift1} came up short with {reps1}, even though {set1} set a new best.',
      'You fell short on {lift1}, completing {reps1} at {load1}, yet {set1} was your best.',
      '{lift1} gave you a record in {set1} while falling short with {reps1} at {load1}.',
      '{lift1} fell short at {load1} with {reps1}. Still, {set1} was a record.',
    ],
    false: [
      '{lift1} met the plan with {reps1} at {load1}, and {set1} was a record.',
      '{lift1} fell short with {reps1} at {load1}, as the record of {set1} drained you.',
      '{lift1} fell short with {reps1} at {load1}, and {set1} was no record.',
      '{lift1} fell badly short with {reps1} at {load1}, though {set1} was a record.',
    ],
  },
  {
    facts: ['{lift1} stalled at {load1}, and has been reset.', '{lift2} went down {change1}.'],
    true: [
      '{lift1} was reset after stalling at {load1}.',
      'You reset {lift1} once it had stalled at {load1}.',
      '{lift1} got stuck at {load1} and has since been reset, while {lift2} dropped {change1}.',
      '{lift2} declined {change1}.',
      '{lift2} has fallen {change1}, and {lift1}, stalled at {load1}, has been reset.',
      'There was a drop on {lift2}, {change1}.',
    ],
    false: [
      '{lift1} stalled at {load1}, and the reset has fixed it.',
      '{lift2} went down {change1}, as planned.',
      '{lift2} went down {change1} and has been reset.',
      '{lift1} stalled at {load1}, and should be reset.',
    ],
  },
  {
    facts: [
      'Body weight has not fallen in {span1}, from {before1}.',
      'Intake averaged {amount1}, above {goal1}, with {coverage1}.',
    ],
    true: [
      'Body weight has not dropped in {span1}, from {before1}.',
      'In {span1}, your weight has not come down from {before1}.',
      'Body weight is no lower than {before1} after {span1}.',
      'With {coverage1}, you averaged an intake of {amount1}, which is more than {goal1}.',
      'Intake ran above {goal1} at {amount1} on average, with {coverage1}.',
      'Calories averaged {amount1} and exceeded {goal1}, with {coverage1}.',
    ],
    false: [
      'Body weight has fallen in {span1}, from {before1}.',
      'Body weight has not fallen in {span1}, from {before1}, since intake averaged {amount1}, above {goal1}, with {coverage1}.',
      'Intake averaged {amount1}, within {goal1}, with {coverage1}.',
      'Intake averaged {amount1}, above {goal1}, with {coverage1}, mainly from snacks.',
    ],
  },
  {
    facts: [
      'You went above the advised load on {lift1} with {set1}.',
      'The plan had changed by the time you trained {lift2}.',
    ],
    true: [
      'On {lift1} you went heavier than the advised load, with {set1}.',
      'You exceeded the advised load on {lift1} with {set1}.',
      'With {set1}, {lift1} was above the load advised.',
      'By the time you trained {lift2}, the plan had changed.',
      'The plan changed before you got to {lift2}.',
      'You lifted more than the advised load on {lift1}, with {set1}, and the plan had changed by the time you did {lift2}.',
    ],
    false: [
      'You stayed under the advised load on {lift1} with {set1}.',
      'You recklessly went above the advised load on {lift1} with {set1}.',
      'The plan had not changed by the time you trained {lift2}.',
      'You went above the advised load on {lift2} with {set1}.',
    ],
  },
  {
    facts: [
      'You trained {count1}, or {amount1}, against {before1}.',
      '{muscle1} went down {change1} since the month before.',
    ],
    true: [
      'You trained {count1}, which is {amount1}, compared with {before1}.',
      'You worked out {count1}, about {amount1}, versus {before1}.',
      'After {before1}, you trained {count1}, or {amount1}.',
      'Since the month before, {muscle1} fell {change1}.',
      'Work for {muscle1} decreased {change1} from the previous month.',
      '{muscle1} dropped {change1} compared with last month.',
    ],
    false: [
      'You trained only {count1}, or {amount1}, a poor showing against {before1}.',
      '{muscle1} grew {change1} since the month before.',
      '{muscle1} shrank in size {change1} since the month before.',
      'You skipped training {count1}, or {amount1}, against {before1}.',
    ],
  },
  {
    facts: [
      '{lift1} is rebuilding with {set1}, which is not a decline.',
      '{lift2} stayed within its rep range with {reps1} at {load1}.',
    ],
    true: [
      'You are rebuilding {lift1} with {set1}, and that is not a decline.',
      'At {set1}, {lift1} is rebuilding rather than declining.',
      '{lift1} is in a rebuild with {set1}, not a decline.',
      '{lift2} remained inside its rep range at {load1}, with {reps1}.',
      'You kept {lift2} within its rep range, with {reps1} at {load1}.',
      '{lift2} is in range at {load1} and has {reps1}.',
    ],
    false: [
      '{lift1} is rebuilding with {set1} after an injury.',
      '{lift1} is declining with {set1}.',
      '{lift2} fell out of its rep range with {reps1} at {load1}.',
      '{lift2} stayed within its rep range with {reps1} at {load1}, and is ready for more.',
    ],
  },
  {
    facts: [
      'There was no new best during the extra sets of {lift1}.',
      'It is too early to judge the reset of {lift2}.',
    ],
    true: [
      '{lift1} set no new best during its extra sets.',
      'The extra sets of {lift1} passed without a new best.',
      'You did not reach a new best on {lift1} during the extra sets.',
      'The reset of {lift2} is too recent to judge.',
      'It is too soon to assess the reset of {lift2}.',
      'There was no record during the extra sets of {lift1}, and it is still too early to judge the reset of {lift2}.',
    ],
    false: [
      'There was a new best during the extra sets of {lift1}.',
      'The extra sets of {lift1} were a waste, with no new best.',
      'The reset of {lift2} looks promising, though it is too early to judge.',
      'It is too early to judge the reset of {lift1}.',
    ],
  },
  {
    facts: [
      'The program is working for fat loss: you held your strength in {coverage1}, and body weight fell.',
    ],
    true: [
      'The program is working for fat loss, as body weight fell and you held your strength in {coverage1}.',
      'You maintained your strength in {coverage1} while body weight dropped, and the program is working for fat loss.',
      'For fat loss the program is on track: strength held in {coverage1}, and body weight went down.',
      'The program works for fat loss, with strength steady in {coverage1} and body weight down.',
      'Body weight came down and you kept your strength in {coverage1}, meaning the program is working for fat loss.',
      'The program is effective for fat loss: your strength was stable in {coverage1}, and your weight fell.',
    ],
    false: [
      'The program is working for fat loss: you gained strength in {coverage1}, and body weight fell.',
      'The program is working for fat loss: you held your strength in {coverage1}, and body fat fell.',
      'The program is working for fat loss: you held your strength in {coverage1}, and body weight fell quickly.',
      'The program is not working for fat loss: you held your strength in {coverage1}, and body weight fell.',
    ],
  },
  {
    facts: [
      '{lift1} was trained for the first time since {date1}.',
      'You left out {lift2}, which you train in most weeks.',
    ],
    true: [
      'You trained {lift1} for the first time since {date1}.',
      'This was your first {lift1} session since {date1}.',
      '{lift1} had not been trained since {date1} until this week.',
      'You skipped {lift2}, which you usually train.',
      '{lift2}, which you train in most weeks, was left out.',
      'You did {lift1} for the first time since {date1}, but left out {lift2}, which you do in most weeks.',
    ],
    false: [
      '{lift1} was trained for the last time on {date1}.',
      'You forgot {lift2}, which you train in most weeks.',
      'You left out {lift2}, which you rarely train.',
      '{lift1} improved for the first time since {date1}.',
    ],
  },
];
