import type { Role } from '@waste/core';
import type { IconName } from '../components/Icon';

export const TABS = {
  MyWaste: { title: 'My waste', icon: 'package' },
  RequestPickup: { title: 'Request pickup', icon: 'plus-circle' },
  Manifests: { title: 'Manifests', icon: 'file-text' },
  Today: { title: 'Today', icon: 'truck' },
  Map: { title: 'Map', icon: 'map' },
  History: { title: 'History', icon: 'clock' },
  Incoming: { title: 'Incoming', icon: 'truck' },
  Received: { title: 'Received', icon: 'check-square' },
  Plan: { title: 'Plan', icon: 'calendar' },
  Setup: { title: 'Setup', icon: 'sliders' },
  Profile: { title: 'Profile', icon: 'user' },
} satisfies Record<string, { title: string; icon: IconName }>;

export type TabName = keyof typeof TABS;

export const ROLE_TABS: Record<Role, TabName[]> = {
  generator: ['MyWaste', 'RequestPickup', 'Manifests', 'Profile'],
  driver: ['Today', 'Map', 'History', 'Profile'],
  disposal: ['Incoming', 'Received', 'Profile'],
  admin: ['Plan', 'Manifests', 'Setup', 'Profile'],
};
