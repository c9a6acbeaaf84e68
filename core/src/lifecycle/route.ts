import type { BatchStatus, RouteStatus } from '../vocabulary';
import { hasArrived } from './batch';

export interface RouteFacts {
  /** The status before these facts: a completed route stays completed. */
  previous: RouteStatus;
  started: boolean;
  pendingStops: number;
  skippedStops: number;
  /** The statuses of the batches that it picked up. */
  carried: BatchStatus[];
}

export function routeStatus({ previous, started, pendingStops, skippedStops, carried }: RouteFacts): RouteStatus {
  if (previous === 'completed') return 'completed';
  const worked = carried.length + skippedStops > 0;
  if (pendingStops === 0) {
    if (!worked) return 'cancelled';
    if (carried.every(hasArrived)) return 'completed';
  }
  return started || worked ? 'in_progress' : 'planned';
}
