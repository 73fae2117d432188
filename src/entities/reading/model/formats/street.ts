/** The street types that are distinctive even without a space before them, as alternatives of a pattern. */
export const STREET_TYPE = 'Road|Street|Lane|Drive|Avenue|Close';
