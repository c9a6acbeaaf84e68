import type { Role } from '@waste/core';
import type { SetupListName } from '@waste/frontend';
import type { StackScreens, TabScreens } from '../../navigation/types';
import { ItemScreen } from './ItemScreen';
import { ListScreen } from './ListScreen';
import { OrganizationScreen } from './OrganizationScreen';
import { SetupScreen } from './SetupScreen';

export type SetupParams = {
  SetupList: { list: SetupListName };
  /** Without an id it adds a record. `role` is that of a new user. */
  SetupItem: { list: SetupListName; id?: string; role?: Role };
  Organization: undefined;
};

export const setupTabs: TabScreens = { Setup: SetupScreen };

export const setupScreens: StackScreens = {
  SetupList: ListScreen,
  SetupItem: ItemScreen,
  Organization: OrganizationScreen,
};
