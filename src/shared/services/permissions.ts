/** `dictation` is the microphone and, on iOS, speech recognition. */
export type PermissionName = 'camera' | 'dictation';

export interface Permissions {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether the permission is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
