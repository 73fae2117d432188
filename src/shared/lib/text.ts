import {formatNumber} from './decimal';

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function joinNonEmpty(
  parts: readonly (string | null | undefined | false)[],
  separator: string,
): string {
  return parts.filter(Boolean).join(separator);
}

/** Formats as `1 job` or `1,200 jobs`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
