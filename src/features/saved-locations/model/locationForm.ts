import {object} from 'yup';
import type {Address} from '@/entities/address/model/address';
import {parsePostcodeInput} from '@/entities/address/model/parseAddress';
import type {SavedLocation} from '@/entities/address/model/savedLocation';
import {collapseWhitespace} from '@/shared/lib/text';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {
  createParsedTextSchema,
  createTextSchema,
} from '@/shared/lib/validation';

export type LocationFormValues = Omit<SavedLocation, 'id'>;

export const locationFormSchema = object({
  name: createTextSchema(TEXT_LIMITS.name).matches(
    /\S/,
    'Enter a name, like North Compound.',
  ),
  line1: createTextSchema(TEXT_LIMITS.addressLine),
  line2: createTextSchema(TEXT_LIMITS.addressLine),
  town: createTextSchema(TEXT_LIMITS.name),
  postcode: createParsedTextSchema(parsePostcodeInput).test(
    'postcodeOrAddress',
    'Enter a postcode or an address.',
    (postcode, {parent}) => /\S/.test(postcode + parent.line1 + parent.town),
  ),
});

/** Prefills a new location from a job's address. A first line without digits becomes the name. */
export function getNewLocationValues({
  name,
  line1,
  line2,
  town,
  postcode,
}: Address): LocationFormValues {
  const startsWithBusinessName =
    name === '' && line2 !== '' && !/\d/.test(line1);
  return startsWithBusinessName
    ? {type: 'other', name: line1, line1: line2, line2: '', town, postcode}
    : {type: 'other', name, line1, line2, town, postcode};
}

export function parseLocationForm(
  id: string,
  values: LocationFormValues,
): SavedLocation {
  return {
    id,
    type: values.type,
    name: collapseWhitespace(values.name),
    line1: collapseWhitespace(values.line1),
    line2: collapseWhitespace(values.line2),
    town: collapseWhitespace(values.town),
    postcode: parsePostcodeInput(values.postcode),
  };
}
