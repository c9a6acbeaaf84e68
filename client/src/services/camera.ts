import * as Picker from 'expo-image-picker';

export type CameraAccess = 'usable' | 'denied' | 'absent';

const photoIn = (result: Picker.ImagePickerResult | Picker.ImagePickerErrorResult | null) =>
  (result && 'assets' in result ? result.assets?.[0] : null) ?? null;

export const camera = {
  /** A camera that the user has not been asked about yet counts as usable. */
  async access(): Promise<CameraAccess> {
    const { status } = await Picker.getCameraPermissionsAsync();
    return status === Picker.PermissionStatus.DENIED ? 'denied' : 'usable';
  },

  /** The photo is null if the user backed out, or if there is no camera to use. */
  async take(): Promise<{ access: CameraAccess; photo: Picker.ImagePickerAsset | null }> {
    if (!(await Picker.requestCameraPermissionsAsync()).granted) return { access: 'denied', photo: null };
    try {
      return { access: 'usable', photo: photoIn(await Picker.launchCameraAsync({ mediaTypes: 'images' })) };
    } catch {
      return { access: 'absent', photo: null };
    }
  },

  /** The photo that was being taken when Android killed the app. */
  interrupted: async () => photoIn(await Picker.getPendingResultAsync()),
};
