import type { ReactElement } from 'react';

import type { SupportRequest } from '@/api/generated';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import type { IconName } from '@/constants/icons';

import { RequestRow } from './RequestRow';

type RequestsSectionProps = { icon?: IconName; title?: string; requests: readonly SupportRequest[] };

/** Renders nothing without requests. */
export function RequestsSection({ requests, ...headerProps }: RequestsSectionProps): ReactElement | null {
  if (requests.length === 0) {
    return null;
  }
  return (
    <Section {...headerProps} isCompact>
      <DividedList>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </DividedList>
    </Section>
  );
}
