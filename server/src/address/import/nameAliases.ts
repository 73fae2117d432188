/** A name that contains the first phrase is also found by the second. Both are normalised. */
const TRADE_ALIASES = [
  ['bca', 'british car auctions'],
  ['british car auctions', 'bca'],
  ['central car auctions', 'cca'],
  ['east anglian motor auctions', 'eama'],
  ['jaguar land rover', 'jlr'],
  ['scottish motor auction', 'sma'],
  ['scottish motor auctions', 'sma'],
  ['volkswagen', 'vw'],
  ['vw', 'volkswagen'],
  ['we buy any car', 'wbac'],
  ['webuyanycar', 'wbac'],
] as const;

/** Returns the other words for a name: trade short names, and initials such as "j s" joined up. */
export function getAliasWords(nameWords: string[]): string[] {
  const name = nameWords.join(' ');
  const tradeAliases = TRADE_ALIASES.filter(([phrase]) =>
    ` ${name} `.includes(` ${phrase} `),
  ).flatMap(([, alias]) => alias.split(' '));
  const initials = name.match(/\b\w( \w\b)+/g) ?? [];
  return [...tradeAliases, ...initials.map(text => text.replaceAll(' ', ''))];
}
