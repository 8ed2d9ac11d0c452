import { selectIsLoading } from '@tracker/client/selectors';
import { createElement, useEffect, useState, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { Spinner } from '@/components/spinner';
import { useAppSelector } from '@/state/store';

const LOADING = createElement(Spinner, { 'aria-label': 'Loading', style: { flex: 1 } });

/** Not `React.lazy`, which holds back a screen for 300 ms and never tries a failed download again. */
function onDemand<Part>(download: () => Promise<Part>) {
  let loaded: Part | undefined;
  const load = async () => (loaded ??= await download());

  function usePart() {
    const [part, setPart] = useState(loaded);
    const [error, setError] = useState<Error>();
    useEffect(() => void load().then(setPart, setError), []);
    if (error) throw error;
    return part;
  }

  const component = <Name extends keyof Part>(name: Name) =>
    function OnDemand(props: object) {
      const part = usePart();
      // These screens may read the whole account, and a phone draws every tab at launch.
      if (useAppSelector(selectIsLoading)) return LOADING;
      return part ? createElement(part[name] as ComponentType, props) : null;
    } as Part[Name];
  return { load, component };
}

// Expo moves whatever two parts share into the launch, so a heavy library may be used by only one.
export const secondary = onDemand(() => import('./secondary'));
export const foods = onDemand(() => import('../nutrition/food-search-screen'));
export const transfer = onDemand(() => import('./transfer'));

/** For after the first screen. A browser takes every part, since it may lose its connection first. */
export const loadAhead = () =>
  Promise.allSettled(
    (Platform.OS === 'web' ? [secondary, foods, transfer] : [secondary]).map(({ load }) => load()),
  );
