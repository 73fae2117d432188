import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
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
import {ControlledChoiceField} from '@/shared/ui/form/ControlledChoiceField';
import {DiscardGuard} from '@/shared/ui/form/DiscardGuard';
import {SaveButton} from '@/shared/ui/form/SaveButton';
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
      <ScrollBody footer={<SaveButton action={save} />}>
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
          <ControlledChoiceField
            form={editor.form}
            name="category"
            label="Category"
            optionLabels={PHOTO_CATEGORY_LABELS}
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
