import type { StackScreens, TabScreens } from '../../navigation/types';
import { BatchesScreen } from './BatchesScreen';
import { BatchScreen } from './BatchScreen';
import { RequestScreen, RequestTab } from './RequestScreen';

export type GeneratorParams = {
  Batch: { id: string };
  Batches: undefined;
  /** With no id, a new request on a generator's behalf. */
  Request: { id?: string };
};

export const generatorTabs: TabScreens = { MyWaste: BatchesScreen, RequestPickup: RequestTab };

export const generatorScreens: StackScreens = { Batch: BatchScreen, Batches: BatchesScreen, Request: RequestScreen };
