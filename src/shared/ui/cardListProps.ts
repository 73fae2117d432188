/** The FlashList props of a searchable list of cards under a FloatingButton. */
export const CARD_LIST_PROPS = {
  // The bottom padding lets the last card scroll clear of the button.
  contentContainerStyle: {
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: 96,
  },
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  // The default anchors the first visible card, which would hide cards inserted above it.
  maintainVisibleContentPosition: {disabled: true},
} as const;
