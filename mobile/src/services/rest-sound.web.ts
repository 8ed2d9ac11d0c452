import { Asset } from 'expo-asset';
import { useState } from 'react';
import { reportError } from './crash-reports';

/** After a reload a browser refuses sound until the first tap, and expo-audio leaves that uncaught. */
export function useRestSound() {
  const [audio] = useState(
    () => new Audio(Asset.fromModule(require('../../assets/rest-end.wav')).uri),
  );
  return () => void audio.play().catch(reportError);
}
