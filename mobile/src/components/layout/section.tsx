import type { ReactNode } from 'react';
import { space } from '@/theme/tokens';
import { Column, Inline } from './stack';
import { Heading } from '../text';

interface SectionProps {
  title: string;
  /** A caption in place of a bold heading. */
  quiet?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, quiet, trailing, children }: SectionProps) {
  return (
    <Column style={{ marginTop: space.sm }}>
      <Inline spread>
        <Heading variant={quiet ? 'aside' : 'heading'} style={{ flexShrink: 1 }}>
          {title}
        </Heading>
        {trailing}
      </Inline>
      {children}
    </Column>
  );
}
