import type {AddressSuggestion} from '../../../../contract/address';

export const MAX_SUGGESTION_COUNT = 8;

/** Returns the first distinct addresses, without any other properties that they have. */
export function selectSuggestions(
  addresses: AddressSuggestion[],
): AddressSuggestion[] {
  const suggestionByKey = new Map<string, AddressSuggestion>();
  for (const {line1, line2, town, postcode} of addresses) {
    const suggestion = line1
      ? {line1, line2, town, postcode}
      : {line1: line2, line2: '', town, postcode};
    const key = Object.values(suggestion).join('\n').toLowerCase();
    suggestionByKey.set(key, suggestionByKey.get(key) ?? suggestion);
    if (suggestionByKey.size === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return [...suggestionByKey.values()];
}
