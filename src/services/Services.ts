import type { DatabaseService } from './database';
import type { KeyValueStorage } from './keyValueStorage';
import type { NetworkService } from './network';
import type { SecureStorage } from './secureStorage';

/** The capabilities that an entry point injects into the app. */
export interface Services {
  apiUrl: string;
  fetch: (input: RequestInfo, init?: RequestInit) => Promise<Response>;
  database: DatabaseService;
  keyValueStorage: KeyValueStorage;
  network: NetworkService;
  secureStorage: SecureStorage;
}
