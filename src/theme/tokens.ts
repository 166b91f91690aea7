export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { artwork: 12, tool: 14, card: 20, rail: 24, sheet: 36, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;
export const ANIMATION_DURATION_MS = 200;
