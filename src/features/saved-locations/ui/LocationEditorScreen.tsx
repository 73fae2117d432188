import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {LOCATION_TYPE_LABELS} from '@/entities/address/model/savedLocation';
import {LOCATION_TYPE_ICONS} from '@/entities/address/ui/locationTypeIcons';
import type {ScreenProps} from '@/shared/lib/navigation';
import {ControlledChoiceField} from '@/shared/ui/form/ControlledChoiceField';
import {DiscardGuard} from '@/shared/ui/form/DiscardGuard';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {SaveButton} from '@/shared/ui/form/SaveButton';
import {TextField} from '@/shared/ui/form/TextField';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useLocationEditor} from '../model/useLocationEditor';

export function LocationEditorScreen(
  props: ScreenProps<'LocationEditor'>,
): ReactElement {
  const {location} = props.route.params;
  const {editor, save, remove} = useLocationEditor(props);
  const {form} = editor;

  return (
    <Screen
      title={location ? 'Edit Location' : 'New Location'}
      dismissButton="close">
      <ScrollBody footer={<SaveButton action={save} />}>
        <Card className="gap-3">
          <TextField
            form={form}
            name="name"
            nextName="line1"
            label="Name"
            keyboard="name"
            autoFocus={form.getValues('name') === ''}
          />
          <ControlledChoiceField
            form={form}
            name="type"
            label="Type"
            optionLabels={LOCATION_TYPE_LABELS}
            optionIcons={LOCATION_TYPE_ICONS}
          />
        </Card>
        <Card className="gap-3">
          <TextField
            form={form}
            name="line1"
            nextName="line2"
            label="Address"
            keyboard="name"
          />
          <TextField
            form={form}
            name="line2"
            nextName="town"
            label="Address line 2"
            keyboard="name"
          />
          <FieldRow>
            <TextField
              form={form}
              name="town"
              nextName="postcode"
              label="Town"
              keyboard="name"
            />
            <TextField
              form={form}
              name="postcode"
              label="Postcode"
              keyboard="code"
            />
          </FieldRow>
        </Card>
        {location && (
          <Button
            variant="dangerLink"
            icon={Trash}
            label="Delete location"
            onPress={() => remove.run(location)}
          />
        )}
        <DiscardGuard editor={editor} />
      </ScrollBody>
    </Screen>
  );
}
