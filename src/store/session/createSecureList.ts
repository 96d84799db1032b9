import type { Services } from '@/services/Services';

interface SecureList<Item> {
  readItems: (services: Services) => Promise<Item[]>;
  /** The caller must hold sessionMutex. */
  updateItems: (services: Services, getNextItems: (items: Item[]) => Item[]) => Promise<void>;
}

/** A JSON array in secure storage. `key` is absent while the array is empty. */
export function createSecureList<Item>(key: string): SecureList<Item> {
  async function readItems({ secureStorage }: Services): Promise<Item[]> {
    return JSON.parse((await secureStorage.getItem(key)) ?? '[]') as Item[];
  }

  return {
    readItems,
    async updateItems(services, getNextItems) {
      const items = getNextItems(await readItems(services));
      if (items.length > 0) {
        await services.secureStorage.setItem(key, JSON.stringify(items));
      } else {
        await services.secureStorage.removeItem(key);
      }
    },
  };
}
