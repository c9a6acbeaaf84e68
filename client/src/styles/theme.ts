import { palettes, type Palette } from '@waste/core';
import { StyleSheet, useColorScheme } from 'react-native';

export const GUTTER = 20;
/** The least that a thumb can hit. */
export const TOUCH = 44;
export const FIELD_HEIGHT = 56;
export const RADIUS = { card: 20, field: 16, small: 12, pill: 999 } as const;
export const PRESSED = { opacity: 0.6 } as const;
/** Keeps lines readable on a tablet or in a desktop browser. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const useIsDark = () => useColorScheme() === 'dark';

export const useColors = (): Palette => (useIsDark() ? palettes.dark : palettes.light);

/** A component's style sheet, made once for light and once for dark. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette, isDark: boolean) => Styles,
) {
  const light = StyleSheet.create(describe(palettes.light, false));
  const dark = StyleSheet.create(describe(palettes.dark, true));
  return function useStyles(): Styles {
    return useIsDark() ? dark : light;
  };
}
