import type { Message } from '@/api/generated';

/**
 * Returns the highest revision of each message, oldest message first. A deleted message stays in the result,
 * so that a late copy of its earlier revision cannot restore it.
 */
export function mergeMessages(current: readonly Message[], incoming: readonly Message[]): Message[] {
  const messagesById = new Map(current.map((message) => [message.id, message]));
  for (const message of incoming) {
    const knownMessage = messagesById.get(message.id);
    if (!knownMessage || message.revision > knownMessage.revision) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort((first, second) => first.sequence - second.sequence);
}
