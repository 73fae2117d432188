import {useNavigation} from '@react-navigation/native';
import {object} from 'yup';
import {commitEvidenceChange} from '@/entities/handover/model/commitEvidenceChange';
import {
  MAX_CAPTION_LENGTH,
  type Photo,
  type PhotoDetails,
} from '@/entities/photo/model/photo';
import {deletePhoto, updatePhoto} from '@/entities/photo/model/photoRepository';
import {useDatabase} from '@/shared/db/useDatabaseQuery';
import {createTextSchema} from '@/shared/lib/validation';
import {requestConfirmation} from '@/shared/ui/confirmation';
import {type EditorForm, useEditorForm} from '@/shared/ui/form/useEditorForm';
import {type Action, useAction} from '@/shared/ui/useAction';

const photoSchema = object({caption: createTextSchema(MAX_CAPTION_LENGTH)});

interface PhotoEditor {
  editor: EditorForm<PhotoDetails>;
  save: Action;
  remove: Action;
}

export function usePhotoEditor({
  id,
  jobId,
  category,
  caption,
}: Photo): PhotoEditor {
  const navigation = useNavigation();
  const database = useDatabase();
  const editor = useEditorForm(photoSchema, {category, caption});

  function closeEditor(): void {
    editor.isFinishedRef.current = true;
    navigation.goBack();
  }

  async function savePhoto(values: PhotoDetails): Promise<void> {
    const details = {...values, caption: values.caption.trim()};
    const isCommitted = await commitEvidenceChange(database, jobId, {
      preview: ({photos}) => ({
        photos: photos.map(photo =>
          photo.id === id ? {...photo, ...details} : photo,
        ),
      }),
      commit: () => updatePhoto(database, id, details),
    });
    if (isCommitted) {
      closeEditor();
    }
  }

  async function removePhoto(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const isCommitted = await commitEvidenceChange(database, jobId, {
      preview: ({photos}) => ({
        photos: photos.filter(photo => photo.id !== id),
      }),
      commit: () => deletePhoto(database, id),
    });
    if (isCommitted) {
      closeEditor();
    }
  }

  return {
    editor,
    save: useAction(
      () => editor.submitForm(savePhoto),
      'The photo was not changed.',
    ),
    remove: useAction(removePhoto, 'The photo was not deleted.'),
  };
}
