import { useResumeAtLaunch } from '@/screens/session/use-resume-at-launch';
import { useOpenSession } from '@/screens/session/use-start-workout';
import { useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { OpenDay } from './open-day';
import { PlannedDay } from './planned-day';

export function TodayScreen() {
  const logbook = useLogbook();
  const open = useOpenSession();
  const today = useToday();
  useResumeAtLaunch(open);
  if (open) return <OpenDay logbook={logbook} logged={open} />;
  // A choice of workout or time holds until the day ends or a session does.
  return <PlannedDay key={`${today} ${logbook.history.sessions.length}`} logbook={logbook} />;
}
