import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { reportError } from './crash-reports';

/** The end of a rest. It plays over the athlete's music, which is neither paused nor lowered. */
export function useRestSound() {
  const player = useAudioPlayer(require('../../assets/rest-end.wav'));
  return () => {
    setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true })
      .then(() => player.seekTo(0))
      .then(() => player.play())
      .catch(reportError);
  };
}
