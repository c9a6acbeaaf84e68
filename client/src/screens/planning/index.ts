import type { StackScreens, TabScreens } from '../../navigation/types';

export type PlanningParams = { Route: { id: string } };

export const planningTabs: TabScreens = {};

export const planningScreens: StackScreens = {};
