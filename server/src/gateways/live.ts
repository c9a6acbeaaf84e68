import type { LiveMessage } from '@waste/core';

/** Who may hear of a change: everyone in an organisation, its admins, a generator's or a facility's users, or one user. */
export type Topic = `${'org' | 'admins' | 'generator' | 'facility' | 'user'}:${string}`;

export interface Change extends LiveMessage {
  topics: Topic[];
}

export interface LiveBus {
  /** Called after commit. It never throws. */
  publish(changes: Change[]): void;
  /** A listener hears each change once. After `onDropped` it hears no more, and may have missed some. */
  subscribe(topics: Topic[], listener: (message: LiveMessage) => void, onDropped?: () => void): () => void;
  /** False while changes made by other processes cannot be heard. */
  isConnected(): boolean;
  dropListeners(): void;
  close(): Promise<void>;
}

interface Subscription {
  listener: (message: LiveMessage) => void;
  drop: () => void;
}

/** Carries changes within one process. */
export function localBus(): LiveBus {
  const byTopic = new Map<Topic, Set<Subscription>>();
  const listeningTo = (topics: Topic[]) => new Set(topics.flatMap((topic) => [...(byTopic.get(topic) ?? [])]));
  const dropListeners = () => listeningTo([...byTopic.keys()]).forEach(({ drop }) => drop());

  return {
    publish(changes) {
      for (const { topics, ...message } of changes) for (const { listener } of listeningTo(topics)) listener(message);
    },
    subscribe(topics, listener, onDropped) {
      function unsubscribe() {
        for (const topic of topics) {
          byTopic.get(topic)?.delete(subscription);
          if (byTopic.get(topic)?.size === 0) byTopic.delete(topic);
        }
      }
      const subscription: Subscription = {
        listener,
        drop() {
          unsubscribe();
          onDropped?.();
        },
      };
      for (const topic of topics) byTopic.set(topic, (byTopic.get(topic) ?? new Set<Subscription>()).add(subscription));
      return unsubscribe;
    },
    isConnected: () => true,
    dropListeners,
    close: async () => dropListeners(),
  };
}
