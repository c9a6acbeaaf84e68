import type { EventType } from '@waste/core';
import type { TimelineEntry } from '@waste/frontend';
import type { IconName } from '../../components';

export const EVENT_ICONS: Record<EventType, IconName> = {
  requested: 'plus',
  scheduled: 'calendar',
  unscheduled: 'rotate-ccw',
  skipped: 'slash',
  cancelled: 'x',
  collected: 'package',
  in_transit: 'truck',
  received: 'download',
  set_aside: 'archive',
  rejected: 'x-octagon',
  disposed: 'flag',
  rejection_settled: 'corner-up-right',
  corrected: 'edit-3',
};

export const coordinates = ({ lat, lng }: { lat: number; lng: number }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** One numbered pin for each place, whose id is its coordinates. Several events often share one. */
export function pinsOf(entries: TimelineEntry[]) {
  const pins = new Map<string, { id: string; lat: number; lng: number; label: string; title: string }>();
  for (const { point, title } of entries) {
    if (!point) continue;
    const id = coordinates(point);
    const pin = pins.get(id);
    pins.set(
      id,
      pin ? { ...pin, title: `${pin.title}, ${title}` } : { id, ...point, label: `${pins.size + 1}`, title },
    );
  }
  return pins;
}
