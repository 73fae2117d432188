import type {ReactElement} from 'react';
import {OverlayChip} from './OverlayChip';

const MAX_ZOOM = 3;

interface ZoomChipProps {
  zoom: number;
  onChange(zoom: number): void;
}

/** Cycles through the whole zoom factors. */
export function ZoomChip({zoom, onChange}: ZoomChipProps): ReactElement {
  return (
    <OverlayChip
      label={`${zoom}×`}
      accessibilityLabel={`Zoom ${zoom}×`}
      onPress={() => onChange((zoom % MAX_ZOOM) + 1)}
    />
  );
}
