import {string, type StringSchema} from 'yup';
import {formatNumber} from './decimal';
import {UserFacingError} from './errors';

const DEFAULT_MAX_LENGTH = 40;

export function describeExcessLength(text: string, maxLength: number): string {
  return `Too long: ${formatNumber(text.length)} characters, and the limit is ${formatNumber(maxLength)}.`;
}

/** The limit is validated and not set on the input, which would silently truncate pasted text. */
export function createTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .defined()
    .max(maxLength, ({value}) => describeExcessLength(value, maxLength));
}

/** A schema for text that `parse` accepts. A UserFacingError from `parse` becomes the field's error. */
export function createParsedTextSchema(
  parse: (text: string) => unknown,
  maxLength = DEFAULT_MAX_LENGTH,
): StringSchema<string> {
  return createTextSchema(maxLength).test('parse', (text, context) => {
    try {
      if (text.length <= maxLength) {
        parse(text);
      }
      return true;
    } catch (error) {
      if (error instanceof UserFacingError) {
        // A function, because yup would interpolate `${...}` in a string that quotes user input.
        return context.createError({message: () => error.message});
      }
      throw error;
    }
  });
}
