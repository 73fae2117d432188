/** A value and the range of a string that it was parsed from. `end` is exclusive. */
export interface TextMatch<Value> {
  value: Value;
  start: number;
  end: number;
}

/** Converts each match of the global `pattern` with `parseMatch`, and drops those that give null. */
export function findMatches<Value>(
  text: string,
  pattern: RegExp,
  parseMatch: (match: RegExpExecArray) => Value | null,
): TextMatch<Value>[] {
  const matches: TextMatch<Value>[] = [];
  // matchAll would compile a copy of the pattern on each call.
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const value = parseMatch(match);
    if (value !== null) {
      const start = match.index;
      matches.push({value, start, end: start + match[0].length});
    }
  }
  return matches;
}

/** Returns the text of each match of the global `pattern`. */
export function findSubstrings(
  text: string,
  pattern: RegExp,
): TextMatch<string>[] {
  return findMatches(text, pattern, match => match[0]);
}
