/** A stamp is part of the photo, so its colours are the same in every theme. */
export const STAMP_COLORS = {
  band: '#000000a6',
  grid: '#ffffff',
  detail: '#ffffff',
  warning: '#ffcb70',
} as const;
