import type { ReactElement } from 'react';

import type { SupportInbox } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { ListRow } from '@/components/lists/ListRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useServerWrite } from '@/hooks/data/useServerWrite';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { canAccept, listCurrentRequests } from '@/lib/support/requestStates';
import { updateAvailability } from '@/store/support/thunks';

import { RequestRow } from './RequestRow';
import { RequestsSection } from './RequestsSection';

type InboxSectionsProps = { inbox: SupportInbox };

export function InboxSections({ inbox }: InboxSectionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { runWrite } = useServerWrite();
  const requests = listCurrentRequests(inbox.requests);
  const openRequests = requests.filter(canAccept);

  return (
    <>
      <Section
        icon="file-tray"
        title="Supporter inbox"
        detail={openRequests.length > 0 ? `${openRequests.length} waiting` : undefined}
        isCompact
      >
        <DividedList>
          <SwitchRow
            title="Taking requests"
            subtitle={
              inbox.is_paused
                ? "Paused. You're off the list, and your conversations stay open."
                : 'Pause whenever you need to.'
            }
            value={!inbox.is_paused}
            onChange={(isAvailable) =>
              void runWrite(() => dispatch(updateAvailability({ is_paused: !isAvailable })))
            }
          />
          {openRequests.map((request) => (
            <RequestRow key={request.id} request={request} />
          ))}
          {openRequests.length === 0 && !inbox.is_paused && (
            <ListRow
              title="No one is waiting"
              subtitle="New requests appear here as they come in."
              leading={<IconTile icon="checkmark" color="wellness" shape="circle" />}
            />
          )}
        </DividedList>
      </Section>
      <RequestsSection
        icon="chatbubbles"
        title="You're supporting"
        requests={requests.filter((request) => !canAccept(request))}
      />
    </>
  );
}
