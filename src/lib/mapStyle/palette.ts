/** The colours of the map in one theme. */
export type MapPalette = {
  land: string;
  wood: string;
  scrub: string;
  rock: string;
  ice: string;
  settlement: string;
  building: string;
  water: string;
  waterLine: string;
  waterLabel: string;
  hillShadow: string;
  hillHighlight: string;
  contour: string;
  contourLabel: string;
  path: string;
  minorRoad: string;
  majorRoad: string;
  roadCasing: string;
  railway: string;
  border: string;
  label: string;
  /** Outlines text and markers. */
  halo: string;
  grid: string;
  gridLabel: string;
  zoneBoundary: string;
  /** The user's position, routes and pins. */
  primary: string;
  track: string;
  /** The position marker while its fix is stale. */
  inactive: string;
};
