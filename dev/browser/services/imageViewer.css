.image-viewer {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  background: var(--color-overlay);
}

.image-viewer-pager {
  position: absolute;
  inset: 0;
  display: flex;
  overflow: auto hidden;
  outline: none;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

.image-viewer-pager figure {
  flex: 0 0 100%;
  margin: 0;
  overflow: hidden;
  scroll-snap-align: start;
}

.image-viewer-pager img {
  width: 100%;
  height: 100%;
  object-fit: contain;
  cursor: zoom-in;
  transition: scale 0.2s;
}

.image-viewer-pager img.is-zoomed {
  scale: 3;
  cursor: zoom-out;
}
