import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { CommonParams } from '../screens/common';
import type { DriverParams } from '../screens/driver';
import type { GeneratorParams } from '../screens/generator';
import type { ManifestsParams } from '../screens/manifests';
import type { PlanningParams } from '../screens/planning';
import type { SetupParams } from '../screens/setup';
import type { TabName } from './tabs';

export type TabParams = Record<TabName, undefined>;

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & CommonParams &
  GeneratorParams &
  DriverParams &
  SetupParams &
  PlanningParams &
  ManifestsParams;

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

/** What each folder of screens hands to the navigator. */
export type TabScreens = Partial<Record<TabName, ComponentType>>;
export type StackScreens = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

/** From a tab or a stack screen. A tab is reached with `popTo('Tabs', { screen })`. */
export const useAppNavigation = () => useNavigation<StackNavigationProp<StackParams>>();
