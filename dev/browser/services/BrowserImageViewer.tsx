import './imageViewer.css';
import {Portal} from '@gorhom/portal';
import {type MouseEvent, type ReactElement, useCallback, useState} from 'react';
import type {ImageViewerProps} from '@/shared/services/imageViewer';

/** Scroll sideways or use the arrow keys to page, and double-click to zoom. */
export function BrowserImageViewer({
  uris,
  initialIndex,
  renderHeader,
  renderFooter,
  onClose,
}: ImageViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const showInitialImage = useCallback(
    (pager: HTMLDivElement | null) => {
      pager?.scrollTo({left: pager.clientWidth * initialIndex});
      pager?.focus();
    },
    [initialIndex],
  );

  return (
    <Portal>
      <div
        role="dialog"
        aria-modal
        aria-label="Picture viewer"
        className="image-viewer"
        onKeyDown={event => event.key === 'Escape' && onClose()}>
        <div
          ref={showInitialImage}
          tabIndex={-1}
          className="image-viewer-pager"
          onScroll={({currentTarget: pager}) =>
            setIndex(Math.round(pager.scrollLeft / pager.clientWidth))
          }>
          {uris.map((uri, uriIndex) => (
            <figure key={uriIndex}>
              <img src={uri} alt="" loading="lazy" onDoubleClick={toggleZoom} />
            </figure>
          ))}
        </div>
        {renderHeader(index)}
        {renderFooter(index)}
      </div>
    </Portal>
  );
}

function toggleZoom({
  currentTarget: image,
  nativeEvent: {offsetX, offsetY},
}: MouseEvent<HTMLImageElement>): void {
  if (image.classList.toggle('is-zoomed')) {
    image.style.transformOrigin = `${offsetX}px ${offsetY}px`;
  }
}
