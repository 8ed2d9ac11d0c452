import { useResumeAtLaunch } from '@/screens/session/use-resume-at-launch';
import { useOpenSession } from '@/screens/session/use-start-workout';
import { useLogbook } from '@/state/logbook';
import { OpenDay } from './open-day';
import { PlannedDay } from './planned-day';

export function TodayScreen() {
  const logbook = useLogbook();
  const open = useOpenSession();
  useResumeAtLaunch(open);
  if (open) return <OpenDay logbook={logbook} logged={open} />;
  return <PlannedDay logbook={logbook} />;
}
