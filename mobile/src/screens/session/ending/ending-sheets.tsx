import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { allSets, hasLiftedSet, wasLifted } from '@tracker/domain/logbook/sets';
import { wordIdleTime } from '@tracker/domain/session/wording/wording';
import { countOf } from '@tracker/domain/wording/numbers';
import { Button } from '@/components/controls/button';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/text';
import type { Ending } from './use-ending';

interface EndingSheetProps {
  logged: LoggedSession;
  ending: Ending;
  onClose: () => void;
}

const STAY = 'Keep training';

export function AbandonSheet({ logged, ending, onClose }: EndingSheetProps) {
  const lifted = allSets(logged).filter(wasLifted).length;
  const footer = (
    <>
      {lifted === 0 && <Button kind="destructive" label="Discard" onPress={ending.discard} />}
      <Button
        kind={lifted === 0 ? 'secondary' : 'destructive'}
        label="Abandon session"
        onPress={ending.abandon}
      />
      <Button label={STAY} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={`Abandon ${logged.session.name}?`} onClose={onClose} footer={footer}>
      <Text tone="settled">
        {lifted === 0
          ? 'No set is validated. Abandon keeps a partial session, and Discard does not.'
          : `It is kept as a partial session, with ${countOf(lifted, 'set')}.`}
      </Text>
    </Sheet>
  );
}

export function IdleSheet({ logged, ending, onClose, at }: EndingSheetProps & { at: number }) {
  const ago = wordIdleTime(logged, at);
  const wasTrained = hasLiftedSet(logged);
  return (
    <ConfirmDialog
      title={`${logged.session.name} is still open`}
      message={
        wasTrained
          ? `The last set was ${ago} ago.`
          : `It began ${ago} ago, and no set is validated.`
      }
      confirmLabel={wasTrained ? 'End at the last set' : 'Discard'}
      cancelLabel={STAY}
      destructive={!wasTrained}
      onConfirm={wasTrained ? ending.finish : ending.discard}
      onCancel={onClose}
    />
  );
}
