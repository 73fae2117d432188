import {compactIdentifier} from '@contract/identifier';

/** Written in job numbers and place names, and left out when people search for them. */
const IGNORED_PUNCTUATION_PATTERN = /[/\\_:#'‘’]/g;

/** `A/77`, `a-77` and `a 77` have the same key. Jobs store keys, so a change needs a migration. */
export function getSearchKey(text: string): string {
  return compactIdentifier(text).replace(IGNORED_PUNCTUATION_PATTERN, '');
}
