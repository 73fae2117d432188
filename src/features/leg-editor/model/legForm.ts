import type {UseFormReturn} from 'react-hook-form';
import {type AnyObjectSchema, object} from 'yup';
import type {LegDetails} from '@/entities/leg/model/leg';
import type {AutofillValues} from '@/entities/reading/model/autofill';
import {
  type DistanceUnit,
  formatDistanceInput,
  parseMiles,
} from '@/shared/lib/distance';
import {formatPenceInput, parsePence} from '@/shared/lib/money';
import {pickChangedFields} from '@/shared/lib/object';
import {collapseWhitespace} from '@/shared/lib/text';
import {TEXT_LIMITS} from '@/shared/lib/textLimits';
import {
  createParsedTextSchema,
  createTextSchema,
} from '@/shared/lib/validation';

/** The form's raw input. `distance` is in the driver's unit. */
export interface LegFormValues
  extends AutofillValues, Omit<LegDetails, 'distanceMiles' | 'costPence'> {
  distance: string;
  cost: string;
}

export type LegForm = UseFormReturn<LegFormValues>;

export function createLegFormSchema(
  distanceUnit: DistanceUnit,
): AnyObjectSchema {
  return object({
    fromText: createTextSchema(TEXT_LIMITS.addressLine),
    toText: createTextSchema(TEXT_LIMITS.addressLine),
    cost: createParsedTextSchema(parsePence),
    distance: createParsedTextSchema(text => parseMiles(text, distanceUnit)),
    notes: createTextSchema(TEXT_LIMITS.notes),
  });
}

export function getLegFormValues(
  leg: LegDetails,
  distanceUnit: DistanceUnit,
): LegFormValues {
  return {
    mode: leg.mode,
    date: leg.date,
    fromText: leg.fromText,
    toText: leg.toText,
    cost: formatPenceInput(leg.costPence || null),
    distance: formatDistanceInput(leg.distanceMiles, distanceUnit),
    payer: leg.payer,
    notes: leg.notes,
    receiptPath: leg.receiptPath,
    autofills: {},
  };
}

export function parseLegForm(
  {cost, distance, autofills, ...values}: LegFormValues,
  distanceUnit: DistanceUnit,
): LegDetails {
  return {
    ...values,
    fromText: collapseWhitespace(values.fromText),
    toText: collapseWhitespace(values.toText),
    costPence: parsePence(cost) ?? 0,
    distanceMiles: parseMiles(distance, distanceUnit),
    notes: values.notes.trim(),
  };
}

/** Compares with the form's rendering of `leg`, so that an untouched distance is not rounded. */
export function getLegChanges(
  leg: LegDetails,
  values: LegFormValues,
  distanceUnit: DistanceUnit,
): Partial<LegDetails> {
  return pickChangedFields(
    parseLegForm(getLegFormValues(leg, distanceUnit), distanceUnit),
    parseLegForm(values, distanceUnit),
  );
}
