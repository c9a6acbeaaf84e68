import type { StackScreens, TabScreens } from '../../navigation/types';

export type GeneratorParams = { Batch: { id: string }; Batches: undefined; Request: { id?: string } };

export const generatorTabs: TabScreens = {};

export const generatorScreens: StackScreens = {};
