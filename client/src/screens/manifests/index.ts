import type { StackScreens, TabScreens } from '../../navigation/types';

export type ManifestsParams = {
  Manifest: { id: string };
  Manifests: undefined;
  Load: { id: string };
  Conflicts: undefined;
};

export const manifestsTabs: TabScreens = {};

export const manifestsScreens: StackScreens = {};
