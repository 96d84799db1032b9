/** What a list row shows for each sync status of its record. */
export const SYNC_MARKS = {
  synced: null,
  pending: { icon: 'cloud-upload-outline', color: 'textSecondary', label: 'Waiting to back up' },
  rejected: { icon: 'alert-circle', color: 'danger', label: "Couldn't be backed up" },
} as const;
