import type { StackScreens, TabScreens } from '../../navigation/types';
import { CarriageScreen } from './CarriageScreen';
import { HistoryScreen } from './HistoryScreen';
import { MapScreen } from './MapScreen';
import { MendScreen } from './outbox/MendScreen';
import { UnsentScreen } from './outbox/UnsentScreen';
import { PastRouteScreen } from './PastRouteScreen';
import { SignScreen } from './SignScreen';
import { StopScreen } from './stop/StopScreen';
import { TodayScreen } from './today/TodayScreen';

export type DriverParams = {
  Stop: { routeId: string; stopId: string };
  SignLoad: { routeId: string };
  Carriage: { routeId: string };
  PastRoute: { id: string };
  Unsent: undefined;
  Mend: { id: string };
};

export const driverTabs: TabScreens = { Today: TodayScreen, Map: MapScreen, History: HistoryScreen };

export const driverScreens: StackScreens = {
  Stop: StopScreen,
  SignLoad: SignScreen,
  Carriage: CarriageScreen,
  PastRoute: PastRouteScreen,
};

/** Open to every role. */
export const outboxScreens: StackScreens = { Unsent: UnsentScreen, Mend: MendScreen };
