import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';

import type { QueryBoundaryProps } from './QueryBoundary';
import { QueryStatusRow } from './QueryStatusRow';

type SectionQueryBoundaryProps<Data> = Omit<QueryBoundaryProps<Data>, 'offlineMessage'>;

/** A QueryBoundary for one section of a screen. Its states occupy a single row. */
export function SectionQueryBoundary<Data>({
  query,
  subject,
  children,
}: SectionQueryBoundaryProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Section isCompact>
      <QueryStatusRow query={query} subject={subject} />
    </Section>
  );
}
