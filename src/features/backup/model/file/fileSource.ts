import {UserFacingError} from '@/shared/lib/errors';
import type {BackupTask} from '../backupContext';
import type {PartReader} from '../format/part';
import type {BackupSource} from '../restore/backupSource';
import {getVolumeIndex} from './volumeFormat';
import {openVolume, type Volume} from './volumeReader';

export interface VolumeRequest {
  /** From 1. */
  volumeNumber: number;
  volumeCount: number;
  /** Why the previous choice was refused. */
  problem?: string;
}

/**
 * Takes over the temporary file at `pickedPath`, which can be any volume of the backup, and keeps
 * one volume on the phone at a time. `pickVolume` resolves to a temporary copy of another one.
 */
export async function openFileSource(
  task: BackupTask,
  pickedPath: string,
  pickVolume: (request: VolumeRequest) => Promise<string>,
): Promise<BackupSource> {
  let currentPath = pickedPath;

  function removeCurrentFile(): Promise<void> {
    return task.services.fileSystem.removePath(currentPath);
  }

  let volume = await openVolume(task, currentPath).catch(async error => {
    await removeCurrentFile();
    throw error;
  });
  const {head, splitPaths} = volume;

  async function requestVolume(
    volumeIndex: number,
    problem?: string,
  ): Promise<Volume> {
    await removeCurrentFile();
    currentPath = await pickVolume({
      volumeNumber: volumeIndex + 1,
      volumeCount: splitPaths.length + 1,
      problem,
    });
    try {
      const pickedVolume = await openVolume(task, currentPath);
      if (pickedVolume.head.id !== head.id) {
        throw new UserFacingError('That file belongs to another backup.');
      }
      if (pickedVolume.volumeIndex !== volumeIndex) {
        throw new UserFacingError(
          `That was file ${pickedVolume.volumeIndex + 1}.`,
        );
      }
      return pickedVolume;
    } catch (error) {
      if (error instanceof UserFacingError) {
        return requestVolume(volumeIndex, error.message);
      }
      throw error;
    }
  }

  async function selectVolume(volumeIndex: number): Promise<PartReader> {
    if (volume.volumeIndex !== volumeIndex) {
      volume = await requestVolume(volumeIndex);
    }
    return volume.readPart;
  }

  return {
    head,
    openRows: () => selectVolume(0),
    openFile: path => selectVolume(getVolumeIndex(splitPaths, path)),
    claimHead: async () => null,
    close: removeCurrentFile,
  };
}
