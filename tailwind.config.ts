import nativewindPreset from 'nativewind/preset';
import type {Config} from 'tailwindcss';
import {PALETTES} from './src/components/ui/theme/tokens';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(token => [token, `var(--color-${token})`]),
);

export default {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  darkMode: 'class',
  // Replaces Tailwind's palette, so that only theme tokens compile.
  theme: {colors: {transparent: 'transparent', ...colors}},
} satisfies Config;
