import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const WORKLET_MODULES =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|keyboard-controller))\/.*\.js$|\/src\/.*\.tsx?$/;
const WORKLET_CODE =
  /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler/;

/** Runs Reanimated's Babel plugin, as Metro does on a phone. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: WORKLET_MODULES, code: WORKLET_CODE},
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          retainLines: true,
          parserOpts: {plugins: ['jsx', 'typescript']},
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}
