import type { RouteMeasurement } from '../routes';
import type { UnitSystem } from '../settings';
import type { DisplayLength } from '../units';

/** One stop. `figures` describe the leg that ends there, in the order of `figureHeadings`; the start has none. */
export type CardRow = { name: string; grid: string; figures: string[] };

/** Everything on a route card, as plain text in the user's language. */
export type RouteCardContent = {
  language: string;
  isRightToLeft: boolean;
  name: string;
  title: string;
  /** The format and the datum of the grids. */
  reference: string;
  totals: { label: string; value: string }[];
  notes: string[];
  warnings: string[];
  labels: { waypoint: string; start: string; sketch: string; elevation: string; trueNorth: string };
  figureHeadings: string[];
  rows: CardRow[];
  /** Has at least one leg. */
  measurement: RouteMeasurement;
  unitSystem: UnitSystem;
  formatLength: (length: DisplayLength) => string;
  formatPageNumber: (number: number, total: number) => string;
};
