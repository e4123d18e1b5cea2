export const SPACING = { screen: 20, card: 16, cardGap: 12 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const CONTROL_HEIGHT = 50;
export const MIN_TOUCH_SIZE = 44;

export const ANIMATION_DURATION_MS = 350;
