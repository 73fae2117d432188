/** Returns the source of a non-capturing group that matches any of `alternatives`. */
export function joinAlternatives(...alternatives: string[]): string {
  return `(?:${alternatives.join('|')})`;
}
