import { profile, schedule, tier, weighIn, workout } from '../../domain/test/builders';
import { TODAY } from './test';

/** An athlete on `tierName` whose one workout is planned for Mondays, as today is. */
export const mondayAthlete = (tierName, exercises, since = TODAY) =>
  [
    profile(),
    tier(tierName),
    weighIn(since, 80),
    workout('Monday', exercises),
    schedule(since, { 0: 'a' }),
  ].flat();
