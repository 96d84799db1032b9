import type { ReactElement } from 'react';

import type { SupportRequest } from '@/api/generated';
import { DividedList } from '@/components/DividedList';
import { Section } from '@/components/Section';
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
