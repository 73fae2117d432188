/** A capitalized word or an initial. */
const NAME_WORD = String.raw`[A-Z](?:[A-Za-zÀ-ž'’-]{1,24}|\.)?`;
const NAME_PATTERN = new RegExp(
  String.raw`^${NAME_WORD}(?: ${NAME_WORD}){0,2}(?![\w@])`,
);
const NON_NAME_PATTERN =
  /\b(?:ltd|limited|plc|group|vehicles?|motors?|autos?|cars?|logistics|transport|movements|services|team|office|desk|dept|signature|name|none|tb[ac])\b/i;
/** Where "SarahLloyd" lost its space. McDonald and MacLeod have none. */
const LOST_SPACE_PATTERN = /(?<!\bMa?c)(?<=[a-z])(?=[A-Z][a-z])/g;
const MIN_NAME_LENGTH = 2;

/** Returns the name of up to three capitalized words at the start of `text`, or null. */
export function parseLeadingName(text: string): string | null {
  const spacedText = text.replace(LOST_SPACE_PATTERN, ' ');
  const name = NAME_PATTERN.exec(spacedText)?.[0] ?? '';
  return name.length >= MIN_NAME_LENGTH && !NON_NAME_PATTERN.test(name)
    ? name
    : null;
}
