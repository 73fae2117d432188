import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {object} from 'yup';
import {mergeRecord, type StopRecord} from '@/entities/handover/model/handover';
import {
  describeLowerReading,
  parseChargePercent,
  parseOdometer,
} from '@/entities/handover/model/readings';
import {useSetting} from '@/entities/settings/model/settings';
import {convertFromMiles, type DistanceUnit} from '@/shared/lib/distance';
import {createParsedTextSchema} from '@/shared/lib/validation';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {useEditorForm} from '@/shared/ui/form/useEditorForm';
import {type RecordProps, useChangeHandover} from './useChangeHandover';

type ReadingName = 'odometerMiles' | 'chargePercent';

/** The raw input. The odometer is in the driver's unit. */
type ReadingValues = Record<ReadingName, string>;

export type ReadingsForm = UseFormReturn<ReadingValues>;

const READING_NAMES: ReadingName[] = ['odometerMiles', 'chargePercent'];

/** Saves each reading as it is typed. `openSignature` first queries an invalid or implausible one. */
export function useReadingsForm({evidence, stop}: RecordProps): {
  form: ReadingsForm;
  openSignature(): Promise<void>;
} {
  const navigation = useNavigation();
  const unit = useSetting('distanceUnit');
  const {changeRecord} = useChangeHandover({evidence, stop});
  const parsers = {
    odometerMiles: (text: string) => parseOdometer(text, unit),
    chargePercent: parseChargePercent,
  };
  const {form, submitForm} = useEditorForm(
    object({
      odometerMiles: createParsedTextSchema(parsers.odometerMiles),
      chargePercent: createParsedTextSchema(parsers.chargePercent),
    }),
    getReadingValues(evidence.handover[stop], unit),
  );

  // Invalid text clears the reading, which would otherwise keep the last valid prefix.
  const saveReading = useEffectEvent((name: ReadingName, text: string) => {
    const parse = parsers[name];
    const isValid = createParsedTextSchema(parse).isValidSync(text);
    changeRecord(() => ({[name]: isValid ? parse(text) : null}));
    form.trigger(name);
  });

  useEffect(
    () =>
      form.watch((values, change) => {
        const name = READING_NAMES.find(reading => reading === change.name);
        if (name) {
          saveReading(name, values[name] ?? '');
        }
      }).unsubscribe,
    [form],
  );

  async function confirmReadings(values: ReadingValues): Promise<void> {
    // The stored record may not have the last keystroke yet.
    const handover = mergeRecord(evidence.handover, stop, {
      odometerMiles: parsers.odometerMiles(values.odometerMiles),
    });
    const warning = describeLowerReading(handover, unit);
    const isConfirmed =
      warning === undefined ||
      (await requestConfirmation({
        title: 'Is the odometer right?',
        message: warning,
        confirmLabel: 'Yes, keep it',
        cancelLabel: 'Correct it',
      }));
    if (isConfirmed) {
      navigation.navigate('Signature', {jobId: evidence.job.id, stop});
    }
  }

  return {form, openSignature: () => submitForm(confirmReadings)};
}

function getReadingValues(
  {odometerMiles, chargePercent}: StopRecord,
  unit: DistanceUnit,
): ReadingValues {
  return {
    odometerMiles:
      odometerMiles === null
        ? ''
        : convertFromMiles(odometerMiles, unit).toFixed(0),
    chargePercent: String(chargePercent ?? ''),
  };
}
