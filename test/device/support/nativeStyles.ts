import {execFileSync} from 'node:child_process';
import {Platform} from 'react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input=global.css'],
  {
    env: {...process.env, NATIVEWIND_OS: Platform.OS},
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

/** Makes NativeWind's runtime resolve `className` for the current test, as it does under Metro. */
export function registerNativeStyles() {
  setupAllComponents();
  registerCSS(css);
}
