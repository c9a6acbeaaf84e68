import type * as Native from './GoogleMap';

// react-native-maps has no browser version, so the app's browser build always shows the drawing.

export const useCanShowMap: typeof Native.useCanShowMap = () => false;

export const GoogleMap: typeof Native.GoogleMap = () => null;
