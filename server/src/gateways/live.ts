import { EventEmitter } from 'node:events';
import type { LiveMessage } from '@waste/core';

/** Who may hear of a change: everyone in an organisation, its admins, a generator's or a facility's users, or one user. */
export type Topic = `${'org' | 'admins' | 'generator' | 'facility' | 'user'}:${string}`;

export interface Change extends LiveMessage {
  topics: Topic[];
}

export interface LiveBus {
  /** Called after commit. It never throws. */
  publish(changes: Change[]): void;
  subscribe(topics: Topic[], listener: (message: LiveMessage) => void): () => void;
  close(): Promise<void>;
}

export function localBus(): LiveBus {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish(changes) {
      for (const { topics, ...message } of changes) for (const topic of topics) emitter.emit(topic, message);
    },
    subscribe(topics, listener) {
      for (const topic of topics) emitter.on(topic, listener);
      return () => topics.forEach((topic) => emitter.off(topic, listener));
    },
    close: async () => void emitter.removeAllListeners(),
  };
}
