import type { RecordType, SyncRequest } from '@/api/generated';

import type { FakeServer } from '../fakes/createFakeServer';

export function getSyncRequests(server: FakeServer) {
  return server.getRequests('POST /sync').map((request) => request.body as SyncRequest);
}

/** Every record of `recordType` that reached the server, in order, repeats included. */
export function getSentRecords(server: FakeServer, recordType: RecordType) {
  return getSyncRequests(server).flatMap((request): object[] => request.changes?.[recordType] ?? []);
}
