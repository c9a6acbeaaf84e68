import type { StackScreens, TabScreens } from '../../navigation/types';

export type SetupParams = { SetupItem: { list: string; id?: string }; Organization: undefined };

export const setupTabs: TabScreens = {};

export const setupScreens: StackScreens = {};
