import type { StackScreens, TabScreens } from '../../navigation/types';
import { ConflictsScreen } from './ConflictsScreen';
import { IncomingScreen } from './IncomingScreen';
import { LoadScreen } from './LoadScreen';
import { ManifestScreen } from './ManifestScreen';
import { ManifestsScreen } from './ManifestsScreen';
import { ReceivedScreen } from './ReceivedScreen';

export type ManifestsParams = {
  Manifest: { id: string };
  Manifests: undefined;
  Load: { id: string };
  Conflicts: undefined;
};

export const manifestsTabs: TabScreens = {
  Incoming: IncomingScreen,
  Received: ReceivedScreen,
  Manifests: ManifestsScreen,
};

export const manifestsScreens: StackScreens = {
  Manifest: ManifestScreen,
  Manifests: ManifestsScreen,
  Load: LoadScreen,
  Conflicts: ConflictsScreen,
};
