import NativeClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '@/shared/services/clipboard';

export const deviceClipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: async text => NativeClipboard.setString(text),
};
