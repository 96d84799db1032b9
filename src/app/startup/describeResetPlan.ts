import { formatCount } from '@/lib/text/formatCount';
import type { ResetPlan } from '@/store/account/reset';

function describeRecords({ recoveredRows, lostRecordCount }: ResetPlan): string {
  if (lostRecordCount === null) {
    return "You'll lose any entries that never got backed up.";
  }
  if (lostRecordCount > 0) {
    return `You'll lose ${formatCount(lostRecordCount, 'entry', 'entries')} that never got backed up.`;
  }
  return recoveredRows.length > 0
    ? `You'll keep the ${formatCount(recoveredRows.length, 'entry', 'entries')} still waiting for a backup.`
    : 'No entries were waiting for a backup.';
}

export function describeResetPlan(plan: ResetPlan): string {
  return [
    describeRecords(plan),
    plan.isStateLost
      ? 'Your drafts and settings, including the app lock, will be lost.'
      : 'Your drafts and settings stay.',
    "Everything that was backed up downloads when you're online.",
  ].join(' ');
}
