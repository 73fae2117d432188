import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {DictationField} from '@/entities/dictation/ui/DictationField';
import {
  describePhotoTime,
  PHOTO_CATEGORY_LABELS,
} from '@/entities/photo/model/photo';
import type {ScreenProps} from '@/shared/lib/navigation';
import {ChoiceField} from '@/shared/ui/form/ChoiceField';
import {DiscardGuard} from '@/shared/ui/form/DiscardGuard';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Thumbnail} from '@/shared/ui/Thumbnail';
import {usePhotoEditor} from '../model/usePhotoEditor';

export function PhotoEditorScreen({
  route,
}: ScreenProps<'PhotoEditor'>): ReactElement {
  const {photo} = route.params;
  const {editor, save, remove} = usePhotoEditor(photo);

  return (
    <Screen title="Edit Photo" dismissButton="close">
      <ScrollBody
        footer={
          <Button
            label="Save"
            className="flex-1"
            isBusy={save.isRunning}
            onPress={save.run}
          />
        }>
        <Card className="gap-3">
          <View className="items-center gap-2">
            <Thumbnail filePath={photo.filePath} className="h-36 w-48" />
            <Text variant="caption" color="muted" className="text-center">
              {describePhotoTime(photo)}
            </Text>
          </View>
          <DictationField
            form={editor.form}
            name="caption"
            label="Caption"
            kind="notes"
            multiline
          />
          <Controller
            control={editor.form.control}
            name="category"
            render={({field}) => (
              <ChoiceField
                label="Category"
                optionLabels={PHOTO_CATEGORY_LABELS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        <Button
          variant="dangerLink"
          icon={Trash}
          label="Delete photo"
          onPress={remove.run}
        />
        <DiscardGuard editor={editor} />
      </ScrollBody>
    </Screen>
  );
}
