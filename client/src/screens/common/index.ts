import type { StackScreens, TabScreens } from '../../navigation/types';
import { ProfileScreen } from './ProfileScreen';

export type CommonParams = { Notifications: undefined };

export const commonTabs: TabScreens = { Profile: ProfileScreen };

export const commonScreens: StackScreens = {};
