import type {ReactElement} from 'react';
import {
  addCameraImage,
  listCameraImages,
  setCameraSource,
  useCameraSource,
} from '../cameraSource';

function selectOption(value: string): void {
  setCameraSource(
    value === 'automatic' || value === 'webcam'
      ? {type: value}
      : {type: 'image', fileName: value},
  );
}

function selectFile(file: File | undefined): void {
  if (file) {
    addCameraImage(file);
    setCameraSource({type: 'image', fileName: file.name});
  }
}

export function CameraControls(): ReactElement {
  const source = useCameraSource();
  return (
    <fieldset>
      <legend>Camera</legend>
      <label>
        The camera sees
        <select
          value={source.type === 'image' ? source.fileName : source.type}
          onChange={event => selectOption(event.target.value)}>
          <option value="automatic">A sample to suit the screen</option>
          <option value="webcam">The webcam</option>
          {listCameraImages().map(fileName => (
            <option key={fileName}>{fileName}</option>
          ))}
        </select>
      </label>
      <label>
        Your own image
        <input
          type="file"
          accept="image/*"
          onChange={event => selectFile(event.target.files?.[0])}
        />
      </label>
    </fieldset>
  );
}
