// Every repair that the scanner makes comes from this table.

/** A repair's cost says how unlikely it is. The repairs of one coordinate add up. */
export const COSTS = {
  /** A damaged mark or a speck between fields; the value does not depend on it. */
  punctuation: 0.25,
  close: 1,
  /** A space or a speck inside a number, or a word that touches the coordinate. */
  spacing: 1.5,
  remote: 2,
  /** This and `guess` are only accepted for a reading near the user or the rest of the page. */
  lostPoint: 2.25,
  guess: 3,
};

export type LookAlikes = { punctuation?: string; close?: string; remote?: string; guess?: string };

/** What text recognition returns for each printed character, by cost. Case matters. */
export const LOOK_ALIKES: Record<string, LookAlikes> = {
  '0': { close: 'OoQD@Øø', remote: 'CUe©' },
  '1': { close: 'Iil|!L', remote: 'Jjt[]/\\)' },
  '2': { close: 'Zz', remote: '?' },
  '3': { remote: 'BS' },
  '4': { close: 'A', remote: 'uHY' },
  '5': { close: 'Ss$§' },
  '6': { close: 'Gb', remote: 'e§' },
  '7': { close: 'T', remote: '?/' },
  '8': { close: 'B&', remote: 'Sg$§' },
  '9': { close: 'gq', remote: 'G' },

  A: { close: '4' },
  B: { close: '8', remote: '63', guess: 'R' },
  C: { close: '(¢©', remote: '€0', guess: 'G' },
  D: { close: '0O', guess: 'Q' },
  E: { close: '£€', remote: '&28', guess: 'F' },
  F: { guess: 'EP' },
  G: { close: '6', remote: '0O9', guess: 'C' },
  H: { guess: 'MN' },
  I: { close: '1l|!' },
  J: { close: ')]}', remote: 'I13' },
  K: { guess: 'X' },
  L: { close: '1|', remote: 'I' },
  M: { guess: 'HN' },
  N: { guess: 'HM' },
  O: { close: '0@', remote: 'QD' },
  P: { guess: 'FR' },
  Q: { close: '0O@', remote: '9', guess: 'DG' },
  R: { guess: 'PAB' },
  S: { close: '5$§', remote: '8' },
  T: { close: '7', remote: '1I' },
  U: { remote: '0O', guess: 'V' },
  V: { guess: 'UY' },
  W: { guess: 'V' },
  X: { remote: '%', guess: 'K' },
  Y: { remote: '¥', guess: 'V' },
  Z: { close: '2', remote: '7' },

  '°': { punctuation: `"'*^?®:-`, close: 'oO', remote: '0972' },
  "'": { punctuation: '"°*!?:-', remote: '1' },
  '"': { punctuation: `'°*?` },
  '.': { punctuation: ',', close: `:·'-_` },
  '-': { guess: `~"_=+` },
};

/** Specks, table rules and stray punctuation that can lie between the fields of a coordinate. */
export const SPECKS = `.,:;'"°*^_~=?«»()[]{}<>\\/-+`;

/** Specks that can also be a digit. Skipping one costs as much as reading it. */
export const DIGIT_LIKE_SPECKS = '|!$§';
