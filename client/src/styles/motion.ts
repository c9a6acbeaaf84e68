import { Platform } from 'react-native';

/**
 * In a browser a modal takes the focus only when its animation ends, and would then take it
 * from a list that was opened meanwhile. So there it appears at once.
 */
export const modalAnimation = (kind: 'fade' | 'slide') => (Platform.OS === 'web' ? 'none' : kind);
