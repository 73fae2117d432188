declare module 'namecase' {
  /** With `individualFields`, a particle such as `de` stays in lower case at the start of `name`. */
  export default function namecase(
    name: string,
    options?: {individualFields: boolean},
  ): string;
}
