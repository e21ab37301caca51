export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Size & { left: number; top: number };

/** Corners of a run of text: top-start, top-end, bottom-end, bottom-start, in the text's own direction. */
export type Quad = readonly [Point, Point, Point, Point];

export type LocatedWord = { text: string; corners: Quad };

/** A recognised line in the pixels of an upright photo. `words` may be empty. */
export type LocatedLine = { text: string; frame: Rect; corners: Quad; words: LocatedWord[] };
