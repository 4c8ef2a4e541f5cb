export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Space = keyof typeof space;

export const radius = { pill: 8, button: 13, card: 14, sheet: 22, chip: 22, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;

/** In a wide window the screens sit in a centred column this wide. */
export const COLUMN_WIDTH = 560;
