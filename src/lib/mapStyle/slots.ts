import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { OverlaySlot } from '../map/types';

export function getSlotLayerId(slot: OverlaySlot): string {
  return `slot-${slot}`;
}

/** An invisible layer that overlays are inserted below, so their order does not depend on when they mount. */
export function createSlotLayer(slot: OverlaySlot): LayerSpecification {
  return { id: getSlotLayerId(slot), type: 'background', layout: { visibility: 'none' } };
}
