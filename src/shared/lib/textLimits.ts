/** Maximum lengths, in characters, by the kind of text that a field holds. */
export const TEXT_LIMITS = {
  shortCode: 20,
  code: 40,
  name: 80,
  addressLine: 120,
  notes: 5000,
};
