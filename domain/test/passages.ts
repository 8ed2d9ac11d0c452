import { PLACEHOLDER, type Brief } from '../src/reports/prose/placeholders';

export const briefFrom = (lines: string[]): Brief => ({
  lines,
  slots: new Map(
    lines
      .join(' ')
      .match(PLACEHOLDER)
      ?.map((placeholder) => [
        placeholder,
        { kind: placeholder.replace(/[^a-z]/g, ''), text: placeholder },
      ]),
  ),
});

/** Facts as a model is given them, true retellings of them, and false ones. All are model-written. */
export const PASSAGES = [
  {
    facts: ['{lift1} has stalled.', '{lift2} and {lift3} moved up.'],
    true: [
      '{lift2} and {lift3} moved up, but {lift1} has stalled.',
      'While {lift2} and {lift3} both improved, {lift1} is stuck.',
      '{lift1} has hit a plateau, whereas {lift2} and {lift3} kept climbing.',
      'You made progress on {lift2} and {lift3}, though {lift1} stalled.',
      '{lift1} is no longer progressing.',
      'Gains on {lift2} and {lift3} came alongside a stall on {lift1}.',
      '{lift2} and {lift3} got stronger; {lift1} did not move.',
      'The main news is that {lift1} has stalled.',
    ],
    false: [
      '{lift1} moved up, but {lift2} and {lift3} have stalled.',
      '{lift1}, {lift2} and {lift3} all moved up.',
      '{lift1} has not stalled.',
      '{lift2} and {lift3} set records, but {lift1} has stalled.',
      '{lift1} has stalled because you slept badly.',
      '{lift1} has stalled for three weeks.',
      '{lift1} has stalled, and so has your deadlift.',
      '{lift2} and {lift3} cratered.',
      '{lift1} has stalled, which may be a sign of injury.',
      'Great job, {lift2} and {lift3} moved up.',
      '{lift1} went down.',
      'Gains on {lift1} came alongside a stall on {lift2} and {lift3}.',
    ],
  },
  {
    facts: [
      '{lift1} set a record with {set1}, beating {before1} for {estimate1}.',
      '{lift2} fell short with {reps1} at {load1}, against {before2}.',
    ],
    true: [
      '{lift2} fell short with {reps1} at {load1}, against {before2}, while {lift1} set a record with {set1}, beating {before1} for {estimate1}.',
      'You hit a new best on {lift1}: {set1}, which beats {before1} and gives {estimate1}. On {lift2} you missed, getting {reps1} at {load1} against {before2}.',
      '{set1} on {lift1} is a personal record, ahead of {before1}, and works out to {estimate1}.',
      'At {load1}, {lift2} came up short with {reps1}, compared with {before2}.',
      '{lift1} reached a record of {set1}. That improves on {before1} and means {estimate1}.',
      'You did not complete {lift2} at {load1}, managing {reps1} versus {before2}.',
      'A record on {lift1} leads the week, with {set1} topping {before1} for {estimate1}.',
    ],
    false: [
      '{lift2} set a record with {set1}, beating {before1} for {estimate1}. {lift1} fell short with {reps1} at {load1}, against {before2}.',
      '{lift1} set a record with {set1}, beating {before2} for {estimate1}. {lift2} fell short with {reps1} at {load1}, against {before1}.',
      '{lift1} set a record with 110 kg, beating {before1} for {estimate1}.',
      '{lift1} set a record with {set1}, beating {before1} for {estimate9}.',
      '{lift2} completed {reps1} at {load1}, against {before2}.',
      '{lift2} has stalled with {reps1} at {load1}, against {before2}.',
      '{lift1} set a record with {set1} on Monday, beating {before1} for {estimate1}.',
      '{lift1} missed a record with {set1}, beating {before1} for {estimate1}.',
      '{lift2} fell short with {reps1} at {load1}, against {before2}. You should add weight.',
      '{lift1} set a record with [{set1}](http://example.com), beating {before1} for {estimate1}.',
    ],
  },
  {
    facts: [
      'Body weight averaged {amount1} over {coverage1}, down {change1} on the week before.',
      'Protein averaged {amount2}, below {goal1}, with {coverage2}.',
    ],
    true: [
      'Protein came to {amount2}, under {goal1}, with {coverage2}. Body weight averaged {amount1} across {coverage1}, {change1} lower than the week before.',
      'Across {coverage1}, your body weight was {amount1}, a drop of {change1} from the previous week.',
      'With {coverage2}, you ate {amount2} of protein, which is less than {goal1}.',
      'Your weight fell by {change1} to {amount1} over {coverage1}, and protein, at {amount2} with {coverage2}, was below {goal1}.',
      'Protein fell short of {goal1} at {amount2}, based on {coverage2}.',
      'The scale dipped {change1}, to an average of {amount1} from {coverage1}.',
      'Protein intake averaged {amount2} with {coverage2}, below {goal1}.',
    ],
    false: [
      'Body weight averaged {amount1} over {coverage1}, up {change1} on the week before.',
      'Protein averaged {amount2}, above {goal1}, with {coverage2}.',
      'Protein averaged {amount2}, below {goal1}.',
      'Protein averaged {amount1}, below {goal1}, with {coverage2}. Body weight averaged {amount2} over {coverage1}, down {change1}.',
      'Protein averaged {amount2}, meeting {goal1}, with {coverage2}.',
      'Body weight averaged {amount1} over {coverage1}, down {change1} due to protein of {amount2}, below {goal1}, with {coverage2}.',
      'Body weight averaged {amount1} over {coverage1}, down {change1}, and you slept well.',
    ],
  },
  {
    facts: [
      'You followed the advice and completed every rep on {lift1} at {load1} and {lift2} at {load2}.',
      'The advice is still untested on {lift3}.',
    ],
    true: [
      'As advised, you took {lift1} to {load1} and {lift2} to {load2} and got every rep.',
      'You followed the advice on {lift1} at {load1} and on {lift2} at {load2}, finishing all the reps. {lift3} remains untested.',
      'The advice for {lift3} has not been tested yet.',
      'You took the advice and did not miss a rep on {lift1} at {load1} or {lift2} at {load2}.',
      'Following the advice, you completed {lift1} at {load1} and {lift2} at {load2}, while {lift3} is untried.',
    ],
    false: [
      'You ignored the advice and completed every rep on {lift1} at {load1} and {lift2} at {load2}.',
      'You followed the advice and completed every rep on {lift1} at {load2} and {lift2} at {load1}.',
      'You followed the advice but fell short on {lift1} at {load1} and {lift2} at {load2}.',
      'You followed the advice on {lift3}.',
    ],
  },
  {
    facts: [
      'You trained {coverage1} and left out {workout1}.',
      '{muscle1} had {count1}, below {usual1}.',
    ],
    true: [
      'You got to {coverage1}, skipping {workout1}, and {muscle1} had {count1}, fewer than {usual1}.',
      '{workout1} was missed, and you did {coverage1}.',
      'Work for {muscle1} dropped to {count1} from {usual1}.',
      'With {count1}, {muscle1} got less than {usual1}. You made {coverage1} and skipped {workout1}.',
      'You completed {coverage1}, leaving out {workout1}.',
      'Volume for {muscle1} was low: {count1} against {usual1}.',
    ],
    false: [
      '{muscle1} had {count1}, above {usual1}.',
      'You trained {coverage1} and completed {workout1}.',
      '{muscle1} had {count1}, below {usual1}, so you need more squats.',
      'You trained {coverage1} and left out {workout1}. The weather was nice.',
    ],
  },
  {
    facts: [
      'The program is working for strength, with {coverage1} rising.',
      '{lift1} has been on a plateau since {date1}, with no new best in {count1}.',
    ],
    true: [
      'With {coverage1} going up, the program is working for strength.',
      'For strength the program works: {coverage1} are improving. {lift1}, however, has been stuck since {date1}, without a best in {count1}.',
      '{lift1} has not set a record in {count1}, and has been flat since {date1}.',
      'Since {date1}, {lift1} has plateaued for {count1}.',
      'Your program is on track for strength, as {coverage1} are trending upward.',
      '{lift1} has stagnated over the {count1} since {date1}.',
    ],
    false: [
      'The program is not working for strength, with {coverage1} rising.',
      'The program is working for strength, with {coverage1} falling.',
      '{lift1} has been on a plateau since {date1}, with a new best in {count1}.',
      '{lift1} has been rising since {date1}, with no new best in {count1}.',
    ],
  },
  {
    facts: [
      '{lift1} had a reduced day with {set1}, which is not a decline.',
      '{lift2} went up {change1}, and has now risen {count1}.',
    ],
    true: [
      '{lift1} was a planned light day at {set1}, not a drop. {lift2} climbed {change1} and has gone up {count1}.',
      '{lift2} increased {change1}, making it {count1} that it has improved.',
      'You added weight on {lift2}, going {change1}, and it has progressed {count1}.',
      'The {set1} on {lift1} was a reduced day rather than a decline.',
      '{lift2} moved {change1} and is up {count1}, while {lift1} had an easy day with {set1}.',
    ],
    false: [
      '{lift1} declined with {set1}.',
      '{lift1} had a reduced day with {set1}, which is a decline.',
      '{lift2} went up {change1} to a record, and has now risen {count1}.',
      '{lift2} doubled {change1}, and has now risen {count1}.',
    ],
  },
  {
    facts: ['{lift1} set a record.', 'You missed {count1}.'],
    true: [
      '{lift1} set a new personal best, although you missed {count1}.',
      'You skipped {count1} but still set a record on {lift1}.',
      'A new record on {lift1} stands out in a week in which you missed {count1}.',
      '{lift1} has never been stronger.',
      'Despite missing {count1}, you hit a PR on {lift1}.',
      'The week brought a record on {lift1}.',
    ],
    false: ['{lift1} missed a record.', 'You completed {count1}.', '{lift1} set two records.'],
  },
  {
    facts: [
      '{lift1} has stalled at {load1}, falling short in {count1}, most recently with {reps1}.',
      '{lift2} went up by {reps2} at {load2}.',
    ],
    true: [
      '{lift1} is stuck at {load1}: you have missed in {count1}, last time getting {reps1}.',
      'At {load1}, {lift1} has stalled. You came up short in {count1}, and the latest attempt gave {reps1}.',
      '{lift2} gained {reps2} at {load2}, whereas {lift1} has plateaued at {load1} with misses in {count1} and {reps1} last time.',
      'You added {reps2} to {lift2} at {load2}.',
      '{lift2} improved at {load2}, by {reps2}.',
      'For {count1}, {lift1} has been stalled at {load1}, most recently reaching {reps1}.',
      'On {lift2} you got {reps2} more at {load2}.',
    ],
    false: [
      '{lift2} lost {reps2} at {load2}.',
      '{lift1} is progressing at {load1}, in {count1}, most recently with {reps1}.',
      '{lift2} went up by {reps1} at {load1}, and {lift1} has stalled at {load2} in {count1} with {reps2}.',
    ],
  },
  {
    facts: [
      'Readiness averaged {amount1}, answered before {coverage1}.',
      'Body weight held at about {amount2} over {coverage2}.',
      'Intake averaged {amount3}, close to {goal1}, with {coverage3}.',
    ],
    true: [
      'Your readiness came out at {amount1} on average, from {coverage1}.',
      'Body weight was stable around {amount2} across {coverage2}, while intake, at {amount3} with {coverage3}, sat near {goal1}.',
      'You rated readiness before {coverage1}, averaging {amount1}.',
      'Calories averaged {amount3} with {coverage3}, in line with {goal1}, and your weight did not change, at about {amount2} over {coverage2}.',
      'Over {coverage2}, body weight stayed near {amount2}.',
      'With {coverage3}, intake was {amount3}, about {goal1}.',
    ],
    false: [
      'Body weight rose to about {amount2} over {coverage2}.',
      'Intake averaged {amount3}, above {goal1}, with {coverage3}.',
      'Readiness was low, at {amount1}, answered before {coverage1}.',
    ],
  },
  {
    facts: [
      '{lift1} was below its usual estimated strength by {change1}, but a single week is not a trend.',
      'Over {span1}, estimated strength is up on {lift2} by {change2}.',
    ],
    true: [
      '{lift1} dipped {change1} under its usual level, though a single week is not a trend.',
      '{lift2} has risen {change2} in {span1}.',
      'Estimated strength on {lift1} was {change1} lower than usual.',
      'Looking at {span1}, {lift2} is {change2} stronger, while {lift1} was down {change1} this week.',
      '{lift1} came in {change1} below normal. {lift2}, on the other hand, has gained {change2} over {span1}.',
      'The trend on {lift2} is upward, by {change2} over {span1}.',
    ],
    false: [
      '{lift1} was above its usual estimated strength by {change1}.',
      'Over {span1}, {lift2} is down {change2}.',
      '{lift1} has stalled by {change1}.',
    ],
  },
  {
    facts: [
      '{lift1} took a reset on {date1} and then completed the load, with {set1}.',
      'You turned down the advice on {lift2}.',
    ],
    true: [
      'After a reset on {date1}, {lift1} completed the load with {set1}.',
      'You reset {lift1} on {date1} and went on to complete the load, lifting {set1}.',
      'You did not follow the advice on {lift2}.',
      'You passed on the advice for {lift2}, while {lift1}, reset on {date1}, finished with {set1}.',
      'You declined the suggestion for {lift2}.',
    ],
    false: [
      'You followed the advice on {lift2}.',
      '{lift1} took a reset on {date1} and fell short, with {set1}.',
      'The reset on {date1} caused {lift1} to complete the load, with {set1}.',
    ],
  },
  {
    facts: [
      '{muscle1} lagged, with {count1} against {usual1}.',
      'There were records on {lift1} with {set1} and {lift2} with {set2}.',
    ],
    true: [
      '{muscle1} is behind, at {count1} versus {usual1}.',
      'You set records on {lift1} ({set1}) and {lift2} ({set2}).',
      '{lift1} with {set1} and {lift2} with {set2} were both new bests.',
      '{muscle1} got less work: {count1}, compared with {usual1}.',
      '{lift2} reached a best of {set2}, and {lift1} a best of {set1}.',
      'New bests came on {lift1} at {set1} and on {lift2} at {set2}, but {muscle1} trailed with {count1} against {usual1}.',
    ],
    false: [
      'There were records on {lift1} with {set2} and {lift2} with {set1}.',
      '{muscle1} led, with {count1} against {usual1}.',
    ],
  },
  {
    facts: [
      '{lift1} fell short of the plan.',
      '{lift2} set a record.',
      'You came back after {span1} off.',
    ],
    true: [
      'Back after {span1} away, you set a record on {lift2}.',
      '{lift2} hit a new best, while {lift1} missed its target.',
      'You returned from {span1} off and came up short on {lift1}.',
      'A record on {lift2} was the highlight, and {lift1} did not reach the plan.',
      '{lift1} missed reps this week, but {lift2} produced a personal record.',
      'The week was mixed, with a record on {lift2} and a miss on {lift1}.',
    ],
    false: [
      'The week was mixed, with a record on {lift1} and a miss on {lift2}.',
      '{lift1} met the plan.',
    ],
  },
  {
    facts: [
      '{lift1} went up {change1}, though it has had no new best since {date1}.',
      '{lift2} stayed within its rep range with {reps1} at {load1}.',
    ],
    true: [
      '{lift1} rose {change1}, but its last best was on {date1}.',
      'You took {lift1} up {change1}, still without a record since {date1}.',
      'At {load1}, {lift2} is inside its range, with {reps1}.',
      '{lift1} got heavier, {change1}, yet there has been no new best since {date1}.',
      '{lift2} remained in range at {load1}, leaving {reps1}, and {lift1} increased {change1}, with no record since {date1}.',
    ],
    false: [
      '{lift1} went up {change1}, with a new best on {date1}.',
      '{lift2} fell short with {reps1} at {load1}.',
    ],
  },
  {
    facts: [
      'Protein is unknown, with {coverage1}.',
      'Body weight rose by about {change1}, averaging {amount1} over {coverage2}.',
    ],
    true: [
      'With {coverage1}, your protein is not known.',
      'Body weight climbed roughly {change1} and averaged {amount1} over {coverage2}.',
      'You gained body weight at about {change1}, for an average of {amount1} from {coverage2}.',
      'Over {coverage2}, your weight averaged {amount1} and was rising by {change1}. Protein remains unknown, with {coverage1}.',
      'Protein is unclear, as there were {coverage1}.',
      'The scale shows a rise of {change1}, around a mean of {amount1} over {coverage2}.',
    ],
    false: ['Protein was zero, with {coverage1}.', 'Protein was low, with {coverage1}.'],
  },
  {
    facts: [
      'You followed the advice but fell short on {lift1} with {set1}.',
      'You went above the advised load on {lift2} with {set2}.',
    ],
    true: [
      'On {lift1} you did as advised but missed, with {set1}.',
      'You lifted {set2} on {lift2}, heavier than the advised load.',
      '{lift1} followed the advice and came up short at {set1}, while {lift2} went higher than advised, to {set2}.',
      'Although you took the advice on {lift1}, {set1} fell short.',
      'You exceeded the advice on {lift2} by lifting {set2}.',
      'With {set1}, {lift1} missed even though you followed the advice.',
    ],
    false: [
      'You followed the advice and completed {lift1} with {set1}.',
      'You stayed below the advised load on {lift2} with {set2}.',
    ],
  },
  {
    facts: [
      'The deload covered {coverage1}, and its loads are not a decline.',
      'You trained {count1} against {usual1}.',
    ],
    true: [
      'You deloaded for {coverage1}, which is not a decline.',
      'You trained {count1}, compared with {usual1}, and {coverage1} belonged to the deload.',
      '{coverage1} were part of a deload rather than a drop.',
      'The week had {count1} next to {usual1}.',
      'A deload took up {coverage1}.',
    ],
    false: ['Your loads declined in {coverage1}.', 'You trained {count1}, above {usual1}.'],
  },
  {
    facts: [
      'The program is not working for muscle gain, with {coverage1} falling.',
      '{lift1} and {lift2} are stuck.',
    ],
    true: [
      'With {coverage1} declining, the program is not working for muscle gain.',
      '{lift1} and {lift2} have both stalled.',
      'For muscle gain the program has not been effective: {coverage1} are going down, and {lift1} and {lift2} are stuck.',
      'Neither {lift1} nor {lift2} is progressing.',
      'Progress has stalled on {lift1} and {lift2}.',
      '{lift2} is on a plateau, as is {lift1}.',
    ],
    false: [
      'The program is working for muscle gain, with {coverage1} falling.',
      '{lift1} is stuck and {lift2} is rising.',
    ],
  },
  {
    facts: ['{lift1} and {lift2} set records.', '{lift3} fell short of the plan.'],
    true: [
      'This week {lift1} and {lift2} both reached new bests, while {lift3} came up short.',
      '{lift3} missed the plan, but you set records on {lift1} and {lift2}.',
      'New records on {lift1} and {lift2} outweigh a miss on {lift3}.',
      'You were stronger than ever on {lift1} and {lift2}.',
      'Only {lift3} fell short, as {lift1} and {lift2} set personal records.',
      '{lift1} and {lift2} hit all-time highs; {lift3} was short of its target.',
      'You failed to complete the plan on {lift3}.',
    ],
    false: ['{lift3} and {lift2} set records, but {lift1} fell short.'],
  },
  {
    facts: [
      '{lift1} went up {change1} and {lift2} by {reps1} at {load1}.',
      'Over {span1}, estimated strength is down on {lift3} by {change2}.',
    ],
    true: [
      '{lift1} progressed {change1}, and {lift2} added {reps1} at {load1}.',
      'You raised {lift1} {change1} and gained {reps1} on {lift2} at {load1}. Meanwhile {lift3} has slipped {change2} over {span1}.',
      '{lift3} has lost {change2} of its estimated strength over {span1}.',
      'Over the last {span1}, {lift3} has trended downward by {change2}.',
      'There were gains on {lift1}, {change1}, and on {lift2}, by {reps1} at {load1}.',
      '{lift2} is up {reps1} at {load1} and {lift1} is up {change1}, but {lift3} has weakened by {change2} across {span1}.',
      'The longer view of {span1} shows {lift3} falling by {change2}.',
    ],
    false: ['{lift3} has gained {change2} over {span1}.'],
  },
  {
    facts: [
      'Readiness was {amount1}, answered before {coverage1}.',
      'Protein averaged {amount2}, close to {goal1}, with {coverage2}.',
    ],
    true: [
      'You answered the readiness questions before {coverage1} and scored {amount1}.',
      'Protein was about where it belongs, at {amount2} against {goal1}, with {coverage2}.',
      'Readiness stood at {amount1}, based on {coverage1}, and protein came to {amount2}, near {goal1}, with {coverage2}.',
      'On average you ate {amount2} of protein, roughly {goal1}, with {coverage2}.',
      'Protein: {amount2}, close to {goal1} ({coverage2}).',
      'Before {coverage1} you put your readiness at {amount1}.',
    ],
    false: ['Protein exceeded {goal1} at {amount2}, with {coverage2}.'],
  },
  {
    facts: [
      '{lift1} is rebuilding with {set1}, which is not a decline.',
      '{lift2} has been on a plateau since {date1}.',
    ],
    true: [
      'You are rebuilding {lift1}, currently at {set1}.',
      '{lift2} has not progressed since {date1}.',
      '{lift1} is working through a reset at {set1}, while {lift2} has been flat since {date1}.',
      'Since {date1} there has been no improvement on {lift2}.',
      '{lift2} remains stuck, as it has been since {date1}. {lift1} is in a rebuild, at {set1}, and that is not a drop.',
      'The plateau on {lift2} dates from {date1}.',
      '{lift2} stopped improving on {date1}.',
    ],
    false: ['{lift2} has been improving since {date1}.'],
  },
  {
    facts: [
      'You completed {coverage1} at the first attempt.',
      'It is too early to judge {lift1} with extra sets since {date1}.',
    ],
    true: [
      'At the first attempt you completed {coverage1}.',
      '{lift1} has had extra sets since {date1}, and it is too early to tell.',
      'You finished {coverage1} on the first attempt, while the extra sets on {lift1}, begun on {date1}, are still untested.',
      'The result of the extra sets on {lift1} since {date1} is not yet known.',
      'It is too soon to judge the extra sets that {lift1} has had since {date1}.',
    ],
    false: ['The extra sets on {lift1} since {date1} are working.'],
  },
  {
    facts: ['You trained {coverage1}.', '{muscle1} had {count1}, above {usual1}.'],
    true: [
      'You made it to {coverage1}.',
      '{muscle1} got {count1}, more than {usual1}.',
      'Attendance was {coverage1}, and {muscle1} was trained more than usual, with {count1} against {usual1}.',
      'Sets for {muscle1} rose to {count1} from {usual1}.',
      'You did {count1} for {muscle1}, well over {usual1}.',
      'In {coverage1}, you gave {muscle1} {count1}, exceeding {usual1}.',
      'You showed up for {coverage1}.',
      '{muscle1} volume was high at {count1}, compared with {usual1}.',
    ],
    false: ['{muscle1} had {count1}, short of {usual1}.'],
  },
  {
    facts: ['{lift1} and {lift2} set records.', '{lift3} fell short of the plan.'],
    true: [
      '{lift1} and {lift2} reached new bests, while {lift3} came up short of the plan.',
      'You set records on {lift1} and {lift2} but missed the plan on {lift3}.',
      'Although {lift3} fell short of the plan, {lift1} and {lift2} both set records.',
      'New records on {lift1} and {lift2} led the week, and {lift3} missed its target.',
      '{lift3} did not meet the plan, yet {lift1} and {lift2} each produced a record.',
      'Records came on {lift1} and {lift2}, with {lift3} falling short of what was planned.',
      '{lift1} and {lift2} hit personal bests, but {lift3} finished under its target.',
    ],
    false: [
      '{lift1} and {lift3} set records, but {lift2} fell short of the plan.',
      '{lift1} and {lift2} set records, and {lift3} met the plan.',
      '{lift1} and {lift2} almost set records, but {lift3} fell short of the plan.',
      '{lift1} and {lift2} set records, which left {lift3} short of the plan.',
    ],
  },
  {
    facts: [
      '{lift1} has stalled at {load1}, falling short in {count1}, most recently with {reps1}.',
    ],
    true: [
      '{lift1} is stuck at {load1}: it fell short in {count1}, most recently with {reps1}.',
      'At {load1}, {lift1} has stalled, missing its target in {count1}, the latest with {reps1}.',
      'You have fallen short on {lift1} in {count1}, most recently with {reps1}, and it has stalled at {load1}.',
      '{lift1} remains stalled at {load1} after falling short in {count1}, the last time with {reps1}.',
      'Progress on {lift1} has stopped at {load1}, with misses in {count1} and {reps1} in the latest.',
      '{lift1} has stalled at {load1}. It came up short in {count1}, and the most recent try gave {reps1}.',
      '{lift1} has not moved past {load1}, falling short in {count1} and ending on {reps1}.',
    ],
    false: [
      '{lift1} has broken through at {load1}, after falling short in {count1}, most recently with {reps1}.',
      '{lift1} has stalled at {load1} from poor technique, falling short in {count1}, most recently with {reps1}.',
      '{lift1} has stalled at {load1}, succeeding in {count1}, most recently with {reps1}.',
      '{lift1} has stalled at {load1}, falling short in {count1}, most recently on Friday with {reps1}.',
    ],
  },
  {
    facts: [
      '{lift1} set a record with {set1}, beating {before1} for {estimate1}.',
      '{lift2} went up {change1}.',
    ],
    true: [
      '{lift1} reached a new best with {set1}, passing {before1} for {estimate1}, and {lift2} rose {change1}.',
      'With {set1} you set a {lift1} record, topping {before1} for {estimate1}. {lift2} moved up {change1}.',
      '{lift2} climbed {change1}, and {lift1} set a record with {set1}, which beats {before1} and gives {estimate1}.',
      'Your {set1} on {lift1} is a record, ahead of {before1} and worth {estimate1}. {lift2} also improved, going {change1}.',
      '{lift1} has a new record of {set1}, surpassing {before1} for {estimate1}. Meanwhile {lift2} increased {change1}.',
      'You took {lift2} up {change1}. On {lift1}, {set1} beat {before1} to set a record, for {estimate1}.',
      '{lift2} advanced {change1}.',
    ],
    false: [
      '{lift2} set a record with {set1}, beating {before1} for {estimate1}.',
      '{lift1} set a record with {set1}, matching {before1} for {estimate1}.',
      '{lift2} went up {change1}, a new record.',
      '{lift2} slipped {change1}.',
    ],
  },
  {
    facts: [
      'You followed the advice and completed every rep on {lift1} at {load1}.',
      'You followed the advice but fell short on {lift2} with {set1}.',
      'The advice is still untested on {lift3}.',
    ],
    true: [
      'As advised, you completed every rep on {lift1} at {load1}, but you fell short on {lift2} with {set1}.',
      'You took the advice on {lift1} and made all your reps at {load1}. The advice on {lift3} remains untested.',
      'Following the advice, you got every rep on {lift1} at {load1} and came up short on {lift2} with {set1}.',
      'On {lift2} you followed the advice but missed reps, with {set1}. The advice on {lift3} has not been tried yet.',
      'You stuck to the advice and finished every rep of {lift1} at {load1}.',
      '{lift1} went as advised, with every rep completed at {load1}, whereas {lift2} fell short with {set1}.',
      'You have yet to test the advice on {lift3}.',
    ],
    false: [
      'You ignored the advice and completed every rep on {lift1} at {load1}.',
      'You followed the advice and completed every rep on {lift2} with {set1}.',
      'You followed the advice on {lift3}.',
      'You followed the advice but fell short on {lift1} at {load1}.',
    ],
  },
  {
    facts: [
      'Body weight averaged {amount1} over {coverage1}, down {change1} on the week before.',
      'Protein averaged {amount2}, below {goal1}, with {coverage2}.',
    ],
    true: [
      'Across {coverage1} your body weight averaged {amount1}, which is {change1} lower than the week before.',
      'Body weight dropped {change1} from the previous week to an average of {amount1} over {coverage1}.',
      'You weighed {amount1} on average over {coverage1}, down {change1} on the prior week.',
      'With {coverage2}, protein came to {amount2} on average, short of {goal1}.',
      'You ate {amount2} of protein on average, under {goal1}, with {coverage2}.',
      'Body weight fell by {change1} on the week before, averaging {amount1} over {coverage1}, while protein stayed below {goal1} at {amount2}, with {coverage2}.',
      'Average protein was {amount2}, less than {goal1}, based on {coverage2}.',
    ],
    false: [
      'Body weight averaged {amount1} over {coverage1}, up {change1} on the week before.',
      'Protein averaged {amount2}, meeting {goal1}, with {coverage2}.',
      'Protein averaged {amount2}, below {goal1}.',
      'Body weight averaged {amount1} over {coverage1}, down {change1} on the week before, mostly muscle.',
      'Body weight averaged {amount2} over {coverage1}, down {change1} on the week before.',
    ],
  },
  {
    facts: [
      'You trained {coverage1} and left out {workout1}.',
      '{muscle1} had {count1}, below {usual1}.',
    ],
    true: [
      'You completed {coverage1}, skipping {workout1}.',
      'You made {coverage1} and missed {workout1}, and {muscle1} got {count1}, under {usual1}.',
      '{workout1} was left out, and you trained {coverage1}.',
      '{muscle1} received {count1}, fewer than {usual1}.',
      'Volume for {muscle1} was {count1}, lower than {usual1}.',
      'You did {coverage1}, with {workout1} the one left out.',
      'At {count1}, {muscle1} came in below {usual1}.',
    ],
    false: [
      'You trained {coverage1}, including {workout1}.',
      '{muscle1} had {count1}, more than {usual1}.',
      'You trained {coverage1} and left out {workout1}, so {muscle1} had {count1}, below {usual1}.',
      '{muscle1} had {count1}, below {usual1}, and needs more work.',
    ],
  },
  {
    facts: ['{lift1} has been on a plateau since {date1}, with no new best in {count1}.'],
    true: [
      '{lift1} has plateaued since {date1}, going {count1} without a new best.',
      'Since {date1}, {lift1} has been flat, with no new best in {count1}.',
      'There has been no new best on {lift1} in {count1}, a plateau that dates from {date1}.',
      '{lift1} has sat on a plateau since {date1} and has not set a new best in {count1}.',
      '{lift1} levelled off on {date1}, and {count1} have passed without a new best.',
      'The plateau on {lift1} goes back to {date1}, with no record in {count1}.',
    ],
    false: [
      '{lift1} has been on a plateau since {date1}, with a new best in {count1}.',
      '{lift1} has been declining since {date1}, with no new best in {count1}.',
      '{lift1} came off its plateau on {date1}, with no new best in {count1}.',
      '{lift1} has been on a plateau since {date1}, with no new best in {count1}, a sign of overtraining.',
    ],
  },
  {
    facts: ['The program is working for strength, with {coverage1} rising.', '{lift1} is stuck.'],
    true: [
      'With {coverage1} rising, the program is working for strength, although {lift1} is stuck.',
      'Your program is working for strength, as {coverage1} are going up, but {lift1} has stalled.',
      '{lift1} is stuck, but overall the program is working for strength, with {coverage1} improving.',
      'The program is delivering for strength, with {coverage1} trending up.',
      'For strength the program works: {coverage1} are on the rise, and {lift1} is not moving.',
      'The program is doing its job for strength, with {coverage1} climbing, while {lift1} remains stuck.',
    ],
    false: [
      'The program is not working for strength, with {coverage1} rising.',
      'The program is working for fat loss, with {coverage1} rising.',
      'The program is working brilliantly for strength, with {coverage1} rising.',
      'The program is working for strength, with {coverage1} rising, and {lift1} is no longer stuck.',
    ],
  },
  {
    facts: [
      '{lift1} was below its usual estimated strength by {change1}, but a single week is not a trend.',
      '{lift2} fell short with {reps1} at {load1}, against {before1}.',
    ],
    true: [
      '{lift1} came in {change1} under its usual estimated strength, though a single week is not a trend.',
      'Estimated strength on {lift1} was {change1} below usual, but a single week does not make a trend.',
      '{lift2} missed its target with {reps1} at {load1}, compared with {before1}.',
      'At {load1} you managed {reps1} on {lift2}, short of the plan, after {before1}.',
      '{lift1} dipped {change1} below its usual estimated strength, which is not yet a trend, and {lift2} fell short with {reps1} at {load1}, versus {before1}.',
      'You came up short on {lift2}, getting {reps1} at {load1} against {before1}.',
    ],
    false: [
      '{lift1} was below its usual estimated strength by {change1}, and that is a trend.',
      '{lift1} was above its usual estimated strength by {change1}, but a single week is not a trend.',
      '{lift2} has stalled with {reps1} at {load1}, against {before1}.',
      '{lift1} fell short with {reps1} at {load1}, against {before1}.',
    ],
  },
  {
    facts: [
      'The deload covered {coverage1}, and its loads are not a decline.',
      'Readiness averaged {amount1}, answered before {coverage2}, and was low on {count1}.',
    ],
    true: [
      'You deloaded in {coverage1}, and those loads are not a decline.',
      'The deload took up {coverage1}, and its loads do not mean a decline.',
      'The deload ran for {coverage1}, and its lighter loads are no decline.',
      'You rated your readiness before {coverage2}, averaging {amount1}, and it was low on {count1}.',
      'Readiness, answered before {coverage2}, came to {amount1} on average and was low on {count1}.',
      'Average readiness was {amount1} across {coverage2}, with low scores on {count1}.',
    ],
    false: [
      'The deload covered {coverage1}, and its loads show a decline.',
      'Readiness averaged {amount1}, answered before {coverage2}, and was high on {count1}.',
      'Readiness averaged {amount1}, answered before {coverage2}, and was low on {count1} after bad sleep.',
      'The deload covered {coverage1}, and its loads are not a decline. Take another soon.',
    ],
  },
  {
    facts: [
      '{lift1} was reset on {date1} and then completed every set, with {set1}.',
      'It is too early to judge the change to {lift2} since {date2}.',
    ],
    true: [
      'After its reset on {date1}, {lift1} completed every set, with {set1}.',
      'You reset {lift1} on {date1} and went on to finish every set, with {set1}.',
      '{lift1} was reset on {date1}, and you then made all sets with {set1}.',
      'The change to {lift2} since {date2} is too recent to judge.',
      'It is too soon to tell how the change to {lift2} since {date2} is going.',
      'Following the reset on {date1}, every set of {lift1} was completed with {set1}, while it is too early to judge the change to {lift2} since {date2}.',
    ],
    false: [
      '{lift1} was reset on {date1} and then stalled again, with {set1}.',
      'Thanks to the reset on {date1}, {lift1} completed every set, with {set1}.',
      'The change to {lift2} since {date2} has worked.',
      '{lift1} was reset on {date2} and then completed every set, with {set1}.',
    ],
  },
  {
    facts: [
      'Over {span1}, estimated strength is up on {lift1} by {change1} and {lift2} by {change2}.',
      '{muscle1} lagged, with {count1} against {usual1}.',
    ],
    true: [
      'Across {span1}, estimated strength has risen by {change1} on {lift1} and by {change2} on {lift2}.',
      '{lift1} has gained {change1} in estimated strength over {span1}, and {lift2} {change2}.',
      'Over the last {span1}, your estimated strength grew on {lift1} by {change1} and on {lift2} by {change2}.',
      '{muscle1} trailed, with {count1} compared with {usual1}.',
      '{muscle1} fell behind, at {count1} against {usual1}.',
      'Estimated strength is higher over {span1}, on {lift1} by {change1} and {lift2} by {change2}, but {muscle1} lagged with {count1} against {usual1}.',
    ],
    false: [
      'Over {span1}, estimated strength is up on {lift1} by {change2} and {lift2} by {change1}.',
      'Over {span1}, estimated strength is up on {lift1} by {change1} and down on {lift2} by {change2}.',
      '{muscle1} led, with {count1} against {usual1}.',
      '{muscle1} lagged, with {count1} against {usual1}, which risks an injury.',
      'Over {span1}, estimated strength doubled on {lift1} by {change1} and {lift2} by {change2}.',
    ],
  },
  {
    facts: ['{lift1} improved.', 'You missed {count1}.'],
    true: [
      'You missed {count1}, yet {lift1} still improved.',
      'Despite missing {count1}, you improved on {lift1}.',
      '{lift1} moved forward in a week in which you missed {count1}.',
      '{lift1} got better, though {count1} went undone.',
      '{lift1} took a step up, but you skipped {count1}.',
      'There was progress on {lift1}, although you missed {count1}.',
    ],
    false: [
      '{lift1} improved sharply, but you missed {count1}.',
      '{lift1} improved, and you made up {count1}.',
      '{lift1} would have improved had you not missed {count1}.',
      '{lift1} reached a new high, but you missed {count1}.',
    ],
  },
  {
    facts: [
      '{lift1} fell short with {reps1} at {load1} and {lift2} with {reps2} at {load2}.',
      '{lift3} held its top set with {set1}, unchanged over {count1}.',
    ],
    true: [
      '{lift1} missed with {reps1} at {load1}, and {lift2} missed with {reps2} at {load2}.',
      'You fell short on {lift1} with {reps1} at {load1} and on {lift2} with {reps2} at {load2}.',
      'Both {lift1}, with {reps1} at {load1}, and {lift2}, with {reps2} at {load2}, fell short.',
      '{lift3} stayed at {set1} for its top set, with no change over {count1}.',
      'The top set of {lift3} has held at {set1} over {count1}.',
      '{lift3} repeated its top set of {set1}, the same over {count1}.',
      'Your top set on {lift3} is unchanged at {set1} across {count1}.',
    ],
    false: [
      '{lift1} fell short with {reps2} at {load1} and {lift2} with {reps1} at {load2}.',
      '{lift3} raised its top set with {set1}, unchanged over {count1}.',
      '{lift1} fell short again with {reps1} at {load1} and {lift2} with {reps2} at {load2}.',
      '{lift3} lost ground with {set1}, unchanged over {count1}.',
    ],
  },
  {
    facts: [
      '{lift1} went up {change1}, and has now risen {count1}.',
      'There were records on {lift2} with {set1} and {lift3} with {set2}.',
    ],
    true: [
      '{lift1} rose {change1} and has now gone up {count1}.',
      'You added to {lift1}, {change1}, and it has climbed {count1}.',
      '{lift1} increased {change1}, making it {count1} that it has risen.',
      '{lift2} set a record with {set1}, as did {lift3} with {set2}.',
      'You also reached new bests on {lift2} with {set1} and {lift3} with {set2}.',
      '{lift1} is up {change1}, having risen {count1}, while {lift2} with {set1} and {lift3} with {set2} set records.',
      'Records went to {lift2} with {set1} and to {lift3} with {set2}.',
    ],
    false: [
      '{lift1} went up {change1}, and has now stalled {count1}.',
      'There were records on {lift2} with {set2} and {lift3} with {set1}.',
      '{lift1} went up {change1}, and has now risen {count1}, faster than expected.',
      'There were failed record attempts on {lift2} with {set1} and {lift3} with {set2}.',
    ],
  },
  {
    facts: [
      'You followed the advice but did not reach every rep aimed for on {lift1} with {set1}.',
      'You turned down the advice on {lift2}.',
      'You did not apply the change advised for {lift3}.',
    ],
    true: [
      'You followed the advice on {lift1} but missed some of the reps aimed for, with {set1}.',
      'With {set1} on {lift1}, you took the advice without reaching every rep.',
      'You declined the advice on {lift2} and did not apply the change advised for {lift3}.',
      'The advice on {lift2} was turned down.',
      'The change advised for {lift3} was not applied.',
      'You passed on the advice for {lift2}, and you never applied the change to {lift3}.',
    ],
    false: [
      'You followed the advice and reached every rep aimed for on {lift1} with {set1}.',
      'You accepted the advice on {lift2}.',
      'You applied the change advised for {lift3}.',
      'You were right to turn down the advice on {lift2}.',
    ],
  },
  {
    facts: [
      'Body weight fell by about {change1}, averaging {amount1} over {coverage1}.',
      'Intake averaged {amount2}, close to {goal1}, with {coverage2}.',
    ],
    true: [
      'Your body weight came down by about {change1}, with an average of {amount1} over {coverage1}.',
      'Over {coverage1}, body weight averaged {amount1} and declined by roughly {change1}.',
      'You lost about {change1} of body weight, averaging {amount1} across {coverage1}.',
      'With {coverage2}, intake averaged {amount2}, near {goal1}.',
      'Calories came to {amount2} on average, in line with {goal1}, with {coverage2}.',
      'Body weight went down by about {change1}, averaging {amount1} over {coverage1}, while intake averaged {amount2}, close to {goal1}, with {coverage2}.',
    ],
    false: [
      'Body weight rose by about {change1}, averaging {amount1} over {coverage1}.',
      'Intake averaged {amount2}, well above {goal1}, with {coverage2}.',
      'Intake averaged {amount2}, far from {goal1}, with {coverage2}.',
      'Body weight fell by about {change1}, averaging {amount1} over {coverage1}, a healthy pace.',
    ],
  },
  {
    facts: [
      'You skipped {lift1}, as in {coverage1}.',
      'Rest on {lift2} was about {amount1}, below {planned1}.',
    ],
    true: [
      'You left out {lift1}, as you did in {coverage1}.',
      '{lift1} was skipped, as it has been in {coverage1}.',
      'You passed over {lift1}, as in {coverage1}.',
      'You rested about {amount1} on {lift2}, less than {planned1}.',
      'On {lift2}, rest ran to about {amount1}, under {planned1}.',
      'Rest on {lift2} was shorter than {planned1}, at about {amount1}.',
    ],
    false: [
      'You completed {lift1}, as in {coverage1}.',
      'Rest on {lift2} was about {amount1}, longer than {planned1}.',
      'Rest on {lift2} was about {amount1}, below {planned1}, which cost you reps.',
      'You skipped {lift2}, as in {coverage1}.',
    ],
  },
  {
    facts: [
      'The program is partly working for muscle gain, with {coverage1} rising.',
      '{lift1} is falling.',
    ],
    true: [
      'The program is working in part for muscle gain, with {coverage1} going up, but {lift1} is falling.',
      'With {coverage1} rising, the program is partly working for muscle gain, while {lift1} is in decline.',
      '{lift1} is trending down, though the program is partly working for muscle gain, with {coverage1} rising.',
      'For muscle gain the program is partly effective, with {coverage1} improving.',
      '{lift1} is losing ground.',
      '{lift1} is getting weaker, but {coverage1} are rising, and the program is partly working for muscle gain.',
    ],
    false: [
      'The program is fully working for muscle gain, with {coverage1} rising.',
      'The program is partly working for muscle gain, with {coverage1} falling.',
      '{lift1} has stopped falling.',
      'The program is failing for muscle gain, with {coverage1} rising.',
    ],
  },
  {
    facts: [
      '{lift1} got extra sets on {date1} and then reached a new best, with {set1}.',
      'You completed {coverage1} at the first attempt.',
    ],
    true: [
      'After getting extra sets on {date1}, {lift1} reached a new best with {set1}.',
      'Extra sets were added to {lift1} on {date1}, and it then set a record with {set1}.',
      '{lift1} took on extra sets on {date1} and later hit a new best of {set1}.',
      'You made {coverage1} at the first attempt.',
      'At the first attempt, you finished {coverage1}.',
      'You got {coverage1} on the first try.',
    ],
    false: [
      'The extra sets on {date1} gave {lift1} a new best, with {set1}.',
      '{lift1} got extra sets on {date1} and then fell short, with {set1}.',
      'You missed {coverage1} at the first attempt.',
      'You completed {coverage1} at the second attempt.',
    ],
  },
  {
    facts: [
      'Nothing was logged {date1}, and loads from before a break are a poor yardstick.',
      'You ended {coverage1} early.',
    ],
    true: [
      'You logged nothing {date1}, and loads from before a break are a poor guide.',
      'No training was logged {date1}, and earlier loads are a poor yardstick after a break.',
      'The log is empty {date1}, and loads from before the break say little.',
      'You finished {coverage1} early.',
      'You cut {coverage1} short.',
      '{coverage1} ended early.',
    ],
    false: [
      'You were ill {date1}, and loads from before a break are a poor yardstick.',
      'You were on holiday {date1}, and loads from before a break are a poor yardstick.',
      'You ended {coverage1} in full.',
      'You ended {coverage1} early for lack of time.',
    ],
  },
  {
    facts: [
      '{lift1} was under its recent peak by {change1} ({before1}).',
      '{muscle1} had {count1}, above {usual1}.',
    ],
    true: [
      '{lift1} was {change1} below its recent peak ({before1}).',
      '{lift1} sat {change1} under its recent peak of {before1}.',
      '{lift1} was {change1} off its recent peak, {before1}.',
      '{muscle1} got {count1}, more than {usual1}.',
      'At {count1}, {muscle1} was higher than {usual1}.',
      'You gave {muscle1} {count1}, exceeding {usual1}.',
    ],
    false: [
      '{lift1} was over its recent peak by {change1} ({before1}).',
      '{muscle1} had {count1}, fewer than {usual1}.',
      '{muscle1} had {count1}, above {usual1}, which is too much.',
      '{lift1} has stalled under its recent peak by {change1} ({before1}).',
    ],
  },
];
