import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import type { SyncStatus } from '@/store/sync/selectors';

type SyncStatusDisplay = { title: string; message: string; icon: IconName; color: ColorName };

export const SYNC_STATUS_DISPLAY: Record<SyncStatus, SyncStatusDisplay> = {
  synced: {
    title: 'Up to date',
    message: 'Every saved entry is backed up, and appears on any phone you sign in to.',
    icon: 'cloud-done',
    color: 'wellness',
  },
  syncing: {
    title: 'Backing up',
    message: 'You can keep using Tailboard.',
    icon: 'cloud-upload',
    color: 'calls',
  },
  pending: {
    title: 'Waiting to back up',
    message: 'Backup starts by itself in a moment.',
    icon: 'cloud-upload',
    color: 'calls',
  },
  offline: {
    title: "You're offline",
    message: 'Everything you log is saved on this phone, and backs up when you have signal.',
    icon: 'cloud-offline',
    color: 'textSecondary',
  },
  failed: {
    title: 'Delayed',
    message: 'Everything you log is saved on this phone, and Tailboard keeps trying.',
    icon: 'cloud',
    color: 'warning',
  },
  rejected: {
    title: 'Needs a correction',
    message: "Nothing is lost. These entries back up once they're corrected.",
    icon: 'alert-circle',
    color: 'danger',
  },
};
