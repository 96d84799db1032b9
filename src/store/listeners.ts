import { addAppLockListeners } from './appLock/listeners';
import { addBillingListeners } from './billing/listeners';
import { addFileListeners } from './files/listeners';
import { addNotificationListeners } from './notifications/listeners';
import { addPersistenceListeners } from './persistence/listeners';
import { addPushListeners } from './push/listeners';
import { addRecapListeners } from './recaps/listeners';
import { addSessionListeners } from './session/listeners';
import { addSharingListeners } from './sharing/listeners';
import { addSocketListeners } from './socket/listeners';
import { addSyncListeners } from './sync/listeners';
import { addTextDraftListeners } from './textDrafts/listeners';
import type { AppStartListening } from './types';

/** Registers every side effect that follows an action or a state change. */
export function addListeners(startListening: AppStartListening): void {
  addAppLockListeners(startListening);
  addBillingListeners(startListening);
  addRecapListeners(startListening);
  addTextDraftListeners(startListening);
  addFileListeners(startListening);
  addNotificationListeners(startListening);
  addPersistenceListeners(startListening);
  addPushListeners(startListening);
  addSessionListeners(startListening);
  addSharingListeners(startListening);
  addSocketListeners(startListening);
  addSyncListeners(startListening);
}
