/** `Object.keys` with the key type preserved, for lookup tables that have no other keys. */
export function getKeys<Key extends string>(
  table: Partial<Record<Key, unknown>>,
): Key[] {
  return Object.keys(table) as Key[];
}

/** The fields of `edited` that differ from `original`. Values are compared as JSON. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const key in edited) {
    if (JSON.stringify(edited[key]) !== JSON.stringify(original[key])) {
      changes[key] = edited[key];
    }
  }
  return changes;
}
