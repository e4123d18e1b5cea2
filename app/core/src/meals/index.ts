export type { DayGap } from './dayGap';
export * from './editItems';
export * from './fitMeal';
export {
  calculateMealGap,
  MACRO_TOLERANCE_G,
  type GapStatus,
  type MacroGap,
  type TargetGap,
} from './mealGap';
export * from './mealLookup';
export * from './mealSchedule';
export * from './multiDayEdits';
export * from './offPlanEntries';
export * from './presetGrams';
export * from './rankStaples';
export * from './rebalanceDay';
export { isSameFood, setPreferredState } from './stapleStates';
