import type { ReactNode } from 'react';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { useFeature } from '@/state/feature';

/** A chart on Pro and Elite, and on Free a locked row in its place. */
export function ChartGate({ title, children }: { title: string; children: ReactNode }) {
  const { allowed, openPaywall } = useFeature('charts');
  if (allowed) return children;
  return (
    <Surface>
      <Row title={title} locked onPress={openPaywall} />
    </Surface>
  );
}
