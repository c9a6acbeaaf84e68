import type { StackScreens, TabScreens } from '../../navigation/types';

export type DriverParams = Record<never, never>;

export const driverTabs: TabScreens = {};

export const driverScreens: StackScreens = {};

/** Open to every role. */
export const outboxScreens: StackScreens = {};
