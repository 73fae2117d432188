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
import {ControlledChoiceField} from '@/shared/ui/form/ControlledChoiceField';
import {DateTimeField} from '@/shared/ui/form/DateTimeField';
import {DiscardGuard} from '@/shared/ui/form/DiscardGuard';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {SaveButton} from '@/shared/ui/form/SaveButton';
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
    <ScrollBody footer={<SaveButton action={save} />}>
      <View className="flex-row flex-wrap gap-2">
        <ReceiptField form={form} />
        <SpeakLegButton form={form} />
      </View>
      <Card className="gap-3">
        <ControlledChoiceField
          form={form}
          name="mode"
          label="Mode"
          optionLabels={LEG_MODE_LABELS}
          optionIcons={LEG_MODE_ICONS}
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
        <ControlledChoiceField
          form={form}
          name="payer"
          label="Who pays"
          optionLabels={LEG_PAYER_LABELS}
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
