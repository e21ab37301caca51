/** Values for `text-font`. Each names a directory of bundled Noto Sans glyphs. */
export const MAP_FONTS = { regular: ['regular'], bold: ['bold'] };
