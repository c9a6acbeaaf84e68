import type { StackScreens, TabScreens } from '../../navigation/types';
import { ContactScreen } from './ContactScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { PasswordScreen } from './PasswordScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';
import { UsageScreen } from './UsageScreen';

export type CommonParams = Record<'Notifications' | 'Contact' | 'Password' | 'Privacy' | 'Usage', undefined>;

export const commonTabs: TabScreens = { Profile: ProfileScreen };

export const commonScreens: StackScreens = {
  Notifications: NotificationsScreen,
  Contact: ContactScreen,
  Password: PasswordScreen,
  Privacy: PrivacyScreen,
  Usage: UsageScreen,
};
