import {render} from '@testing-library/react-native';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import {DeviceCameraView} from '@/device/DeviceCameraView';
import type {CameraViewProps} from '@/shared/services/camera';

// The library creates its native objects on import.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: new Proxy({}, {get: (_target, name) => name}),
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

function renderCamera(props: Partial<CameraViewProps>) {
  render(
    <DeviceCameraView
      ref={null}
      purpose="photo"
      isActive
      isTorchOn={false}
      zoom={1}
      onReady={jest.fn()}
      onError={jest.fn()}
      {...props}
    />,
  );
  return {
    outputOptions: jest.mocked(usePhotoOutput).mock.lastCall![0],
    emitError: jest.mocked(Camera).mock.lastCall![0].onError!,
  };
}

test.each(['windscreen', 'receipt'] as const)(
  'the %s mode has the photo output of the document mode',
  purpose => {
    expect(renderCamera({purpose}).outputOptions).toEqual(
      renderCamera({purpose: 'document'}).outputOptions,
    );
  },
);

test('reports a session failure', () => {
  const onError = jest.fn();
  const error = new Error('The camera is disabled');

  renderCamera({onError}).emitError(error);

  expect(onError).toHaveBeenCalledWith(error);
});

test('does not report a cancelled zoom or torch change', () => {
  const onError = jest.fn();

  renderCamera({onError}).emitError(
    new Error(
      'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.',
    ),
  );

  expect(onError).not.toHaveBeenCalled();
});
