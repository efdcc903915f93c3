export const SPACING = {
  gutter: 20,
  liveGutter: 16,
  cardGap: 12,
  cardPadding: 16,
  heroPadding: 20,
  sheetPadding: 24,
} as const;

export const RADII = { control: 12, button: 16, card: 20, hero: 24, sheet: 30 } as const;

export const MIN_TARGET_SIZE = 44;
export const LARGE_CONTROL_SIZE = 58;

export const MIN_WINDOW_WIDTH = 320;

/** Windows narrower or shorter than this use the compact layouts. */
export const COMPACT_WINDOW = { width: 360, height: 700 } as const;
