export * from './DayTypeBars';
export * from './FoodAmount';
export * from './FoodIcon';
export * from './MacroBar';
export * from './MacroLine';
export * from './PortionCaption';
export * from './SafetyLimitBanner';
export * from './TimeFigure';
