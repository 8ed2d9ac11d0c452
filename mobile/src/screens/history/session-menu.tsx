import { hasLiftedSet } from '@tracker/domain/logbook/sets';
import { useState } from 'react';
import { compact } from '@tracker/domain/collections';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import { canSaveAsWorkout } from '@tracker/domain/session/unplanned';
import { MenuButton, type MenuAction } from '@/components/overlays/menu';
import { useOpenSession, useReopen, useStartUnplanned } from '@/screens/session/use-start-workout';
import { DetailsSheet } from './details-sheet';
import { SaveAsWorkout } from './save-as-workout';

export function SessionMenu({ logbook, logged }: { logbook: Logbook; logged: LoggedSession }) {
  const [sheet, setSheet] = useState<'details' | 'save'>();
  const isTraining = useOpenSession() !== undefined;
  const reopen = useReopen(logged);
  const startUnplanned = useStartUnplanned();
  const onClose = () => setSheet(undefined);
  const actions = compact<MenuAction>([
    {
      label: 'Edit session',
      subtitle: 'Name, date, start, length and note',
      icon: 'create-outline',
      onPress: () => setSheet('details'),
    },
    reopen && { label: 'Resume', icon: 'play-outline', onPress: () => reopen({ replace: true }) },
    !isTraining &&
      hasLiftedSet(logged) && {
        label: 'Repeat today',
        icon: 'repeat',
        onPress: () => startUnplanned({ model: logged }),
      },
    canSaveAsWorkout(logbook, logged) && {
      label: 'Save as a workout',
      icon: 'copy-outline',
      onPress: () => setSheet('save'),
    },
  ]);
  return (
    <>
      <MenuButton title={logged.session.name} actions={actions} />
      {sheet === 'details' && <DetailsSheet session={logged.session} onClose={onClose} />}
      {sheet === 'save' && <SaveAsWorkout logged={logged} onClose={onClose} />}
    </>
  );
}
