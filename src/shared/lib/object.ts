/** `Object.keys` with the key type preserved, for lookup tables that have no other keys. */
export function getKeys<Key extends string>(
  table: Partial<Record<Key, unknown>>,
): Key[] {
  return Object.keys(table) as Key[];
}
