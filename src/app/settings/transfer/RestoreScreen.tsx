import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { ImportResult } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FieldError } from '@/components/forms/FieldError';
import { Heading } from '@/components/Heading';
import { Centered } from '@/components/layout/Centered';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { StatTile } from '@/components/StatTile';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { formatCount, formatNumber } from '@/lib/text/formatCount';
import { restoreFromPickedFile, type RestoreOutcome } from '@/store/transfer/thunks';

import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';

export function RestoreScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [{ isRunning, result, errorMessage }, setState] = useState<RestoreOutcome & { isRunning?: boolean }>(
    {},
  );

  async function startRestore(): Promise<void> {
    setState({ isRunning: true });
    setState(await dispatch(restoreFromPickedFile()));
  }

  if (result) {
    return <RestoreResult {...result} />;
  }
  return (
    <Screen
      title="Restore"
      leading="back"
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            label="Choose a file"
            icon="document-outline"
            isLoading={isRunning}
            onPress={startRestore}
          />
        </>
      }
    >
      <Heading title="Bring a logbook back" description="Use a Tailboard export from any account." />
      <ConnectionBanner message="Restoring needs a connection." />
      <SettingsGroup title="What happens" footnote="Pro, communities and chats aren't restored.">
        <SettingsRow
          icon="arrow-undo"
          title="Missing entries are added"
          subtitle="Calls, check-ins, journal, shifts and skills, even ones you deleted"
        />
        <SettingsRow
          icon="shield-checkmark"
          title="Newer edits are kept"
          subtitle="Restoring twice makes no duplicates"
        />
        <SettingsRow icon="checkmark-done" title="All or nothing" subtitle="A damaged file changes nothing" />
      </SettingsGroup>
    </Screen>
  );
}

function RestoreResult({
  restored_count: restoredCount,
  skipped_count: skippedCount,
}: ImportResult): ReactElement {
  const navigation = useNavigation();
  const title =
    restoredCount > 0
      ? `${formatCount(restoredCount, 'entry', 'entries')} restored`
      : 'Nothing new in that file';
  useAnnouncement(title);

  return (
    <Screen
      title="Restore"
      leading="back"
      tint="wellness"
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <Centered>
        <EmptyState
          icon="checkmark-done"
          title={title}
          message="An entry is skipped when you already have it, or a newer version of it."
        />
        <Row>
          <StatTile value={formatNumber(restoredCount)} label="Restored" />
          <StatTile value={formatNumber(skippedCount)} label="Skipped" />
        </Row>
      </Centered>
    </Screen>
  );
}
