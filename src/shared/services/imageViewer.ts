import type {ReactElement} from 'react';

/**
 * A full-screen pager with zoom, open while it is mounted. On a phone it is a native modal,
 * which covers sheets, toasts and other screens, so unmount it before showing any of them.
 */
export interface ImageViewerProps {
  uris: readonly string[];
  initialIndex: number;
  /** `index` is that of the visible image. */
  renderHeader(index: number): ReactElement;
  renderFooter(index: number): ReactElement;
  onClose(): void;
}
