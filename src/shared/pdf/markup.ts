type Interpolation = string | number | Markup | readonly Markup[];

/** Only the type is exported, and it is nominal, so `markup` is the one way to create HTML. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type {Markup};

/** A template tag that escapes every interpolated value that is not itself Markup. */
export function markup(
  literals: TemplateStringsArray,
  ...values: Interpolation[]
): Markup {
  return new Markup(
    literals
      .map((literal, index) => literal + serializeValue(values[index] ?? ''))
      .join(''),
  );
}

function serializeValue(value: Interpolation): string {
  if (typeof value === 'string') {
    return value.replace(
      /[&<>"']/g,
      character => `&#${character.charCodeAt(0)};`,
    );
  }
  return Array.isArray(value) ? value.join('') : value.toString();
}
