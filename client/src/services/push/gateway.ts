import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Notification } from '@waste/core';
import type { Http } from '@waste/frontend';

/** A vendor's push service would implement this too. */
export interface PushGateway {
  /** `token` names the recipient: one user on one installation. */
  register(token: string): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (message: Notification) => void): () => void;
  unregister(): Promise<void>;
}

/** After days away, the inbox tells the rest better than a pile of alerts does. */
const MOST_AT_ONCE = 3;

/** Needs no vendor: at each `check`, it delivers the unread notifications that this recipient has not been given. */
export function createLocalPush(http: Pick<Http, 'call'>): PushGateway & { check(): Promise<void> } {
  const handlers = new Set<(message: Notification) => void>();
  let recipient: string | null = null;
  let lastCheck = Promise.resolve();

  async function deliverNew(): Promise<void> {
    const token = recipient;
    if (!token) return;
    const key = `push:${token}`;
    const { items } = await http.call('listNotifications', { unread: true, limit: MOST_AT_ONCE });
    const deliveredUpTo = (await AsyncStorage.getItem(key)) ?? '';
    // Ids rise with time, and the list comes newest first.
    const fresh = items.filter(({ id }) => id > deliveredUpTo);
    if (!fresh[0] || token !== recipient) return;
    await AsyncStorage.setItem(key, fresh[0].id);
    for (const message of fresh.reverse()) handlers.forEach((handler) => handler(message));
  }

  // One at a time, so nothing is delivered twice. What a failed check missed, the next one finds.
  const check = () => (lastCheck = lastCheck.then(deliverNew).catch(() => undefined));

  return {
    check,
    register(token) {
      recipient = token;
      return check();
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    async unregister() {
      recipient = null;
    },
  };
}
