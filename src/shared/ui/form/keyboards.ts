import type {TextInputProps} from 'react-native';

/** Keyboard settings by the kind of value that a field holds. */
export const KEYBOARDS = {
  code: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    spellCheck: false,
    autoComplete: 'off',
  },
  name: {autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off'},
  sentence: {autoCapitalize: 'sentences'},
  decimal: {inputMode: 'decimal'},
  integer: {inputMode: 'numeric'},
} satisfies Record<string, TextInputProps>;

export type KeyboardKind = keyof typeof KEYBOARDS;
