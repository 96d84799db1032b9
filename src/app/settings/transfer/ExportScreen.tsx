import type { ReactElement } from 'react';

import type { RecordType } from '@/api/generated';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { ConnectionBanner } from '@/components/feedback/ConnectionBanner';
import { FieldError } from '@/components/forms/FieldError';
import { Heading } from '@/components/Heading';
import { Screen } from '@/components/layout/Screen';
import { RECORD_TYPE_DISPLAY, RECORD_TYPES } from '@/constants/recordTypes';
import { useAppSelector } from '@/hooks/useAppSelector';
import { formatNumber } from '@/lib/text/formatCount';
import { selectRecordCount } from '@/store/records/selectors';

import { IncompleteExportSheet } from './IncompleteExportSheet';
import { useExport } from './useExport';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';

export function ExportScreen(): ReactElement {
  const { phase, errorMessage, startExport, acceptIncompleteExport, cancelExport } = useExport();

  return (
    <Screen
      title="Export"
      leading="back"
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label="Export" icon="share-outline" isLoading={phase === 'running'} onPress={startExport} />
        </>
      }
    >
      <Heading
        title="Take it with you"
        description="One JSON file to keep, or to restore into any Tailboard account."
      />
      <ConnectionBanner message="Exporting needs a connection." />
      <Banner
        icon="lock-open"
        color="warning"
        title="The file isn't encrypted"
        message="Anyone who has it can read your journal. Keep it off work email and work drives."
      />
      <SettingsGroup title="In the file" footnote="Drafts stay on this phone and are not included.">
        {RECORD_TYPES.map((recordType) => (
          <RecordCountRow key={recordType} recordType={recordType} />
        ))}
        <SettingsRow
          icon="person"
          color="crew"
          title="Your account"
          subtitle="Profile, recaps, your posts and messages"
        />
      </SettingsGroup>
      <IncompleteExportSheet
        isVisible={phase === 'incomplete'}
        onClose={cancelExport}
        onConfirm={acceptIncompleteExport}
      />
    </Screen>
  );
}

function RecordCountRow({ recordType }: { recordType: RecordType }): ReactElement {
  const recordCount = useAppSelector((state) => selectRecordCount(state, recordType));
  const { icon, color, pluralLabel } = RECORD_TYPE_DISPLAY[recordType];

  return <SettingsRow icon={icon} color={color} title={pluralLabel} value={formatNumber(recordCount)} />;
}
