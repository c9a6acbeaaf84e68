import type { StackScreens, TabScreens } from '../../navigation/types';
import { PlanRouteScreen } from './PlanRouteScreen';
import { PlanScreen } from './PlanScreen';
import { RouteScreen } from './RouteScreen';

export type PlanningParams = {
  Route: { id: string };
  /** A route to change, or the start of a new one. */
  PlanRoute: { id: string } | { requestIds: string[]; date?: string };
};

export const planningTabs: TabScreens = { Plan: PlanScreen };

export const planningScreens: StackScreens = { Route: RouteScreen, PlanRoute: PlanRouteScreen };
