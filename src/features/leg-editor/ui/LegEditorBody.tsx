import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {DictationField} from '@/entities/dictation/ui/DictationField';
import {
  LEG_MODE_LABELS,
  LEG_PAYER_LABELS,
  type LegDetails,
} from '@/entities/leg/model/leg';
import {LEG_MODE_ICONS} from '@/entities/leg/ui/legModeIcons';
import {useSetting} from '@/entities/settings/model/settings';
import {ChoiceField} from '@/shared/ui/form/ChoiceField';
import {DateTimeField} from '@/shared/ui/form/DateTimeField';
import {DiscardGuard} from '@/shared/ui/form/DiscardGuard';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {TextField} from '@/shared/ui/form/TextField';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useLegEditor} from '../model/useLegEditor';
import {CostField} from './CostField';
import {ReceiptField} from './ReceiptField';
import {SpeakLegButton} from './SpeakLegButton';

interface LegEditorBodyProps {
  initialDetails: LegDetails;
  /** Undefined for a new leg. */
  legId?: string;
}

export function LegEditorBody({
  initialDetails,
  legId,
}: LegEditorBodyProps): ReactElement {
  const {editor, save, remove} = useLegEditor(initialDetails);
  const {form} = editor;
  const distanceLabel =
    useSetting('distanceUnit') === 'mi' ? 'Distance (miles)' : 'Distance (km)';

  return (
    <ScrollBody
      footer={
        <Button
          label="Save"
          className="flex-1"
          isBusy={save.isRunning}
          onPress={save.run}
        />
      }>
      <View className="flex-row flex-wrap gap-2">
        <ReceiptField form={form} />
        <SpeakLegButton form={form} />
      </View>
      <Card className="gap-3">
        <Controller
          control={form.control}
          name="mode"
          render={({field}) => (
            <ChoiceField
              label="Mode"
              optionLabels={LEG_MODE_LABELS}
              optionIcons={LEG_MODE_ICONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FieldRow>
          <TextField
            form={form}
            name="fromText"
            nextName="toText"
            label="From"
            keyboard="name"
          />
          <TextField
            form={form}
            name="toText"
            nextName="cost"
            label="To"
            keyboard="name"
          />
        </FieldRow>
        <FieldRow>
          <CostField form={form} />
          <TextField
            form={form}
            name="distance"
            nextName="notes"
            label={distanceLabel}
            keyboard="decimal"
          />
        </FieldRow>
        <Controller
          control={form.control}
          name="payer"
          render={({field}) => (
            <ChoiceField
              label="Who pays"
              optionLabels={LEG_PAYER_LABELS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Card className="gap-3">
        <Controller
          control={form.control}
          name="date"
          render={({field}) => (
            <DateTimeField
              mode="date"
              label="Date"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <DictationField
          form={form}
          name="notes"
          label="Notes"
          kind="notes"
          multiline
        />
      </Card>
      {legId !== undefined && (
        <Button
          variant="dangerLink"
          icon={Trash}
          label="Delete leg"
          onPress={() => remove.run(legId)}
        />
      )}
      <DiscardGuard editor={editor} />
    </ScrollBody>
  );
}
