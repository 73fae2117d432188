import {vars} from 'nativewind';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
} from 'react';
import {useColorScheme, View} from 'react-native';
import {type Palette, PALETTES} from './tokens';

const PaletteContext = createContext<Palette>(PALETTES.light);

/** The app's text size setting. The system's font scale applies on top of it. */
export const TextScaleContext = createContext(1);

export function useTheme(): {palette: Palette; textScale: number} {
  return {
    palette: useContext(PaletteContext),
    textScale: useContext(TextScaleContext),
  };
}

/** Follows the system's light or dark mode, and exposes the palette to Tailwind's colour classes. */
export function ThemeProvider({children}: {children: ReactNode}): ReactElement {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(palette).map(([token, color]) => [
            `--color-${token}`,
            color,
          ]),
        ),
      ),
    [palette],
  );

  return (
    <PaletteContext value={palette}>
      <View className="flex-1 bg-page" style={colorVariables}>
        {children}
      </View>
    </PaletteContext>
  );
}
