export * from './customFood';
export {
  findEnergyWarning,
  foodLabelSchema,
  MAX_LABEL_TEXT_LENGTH,
  type EnergyWarningCode,
  type FoodLabel,
  type FoodLabelErrorCode,
} from './foodLabel';
export { createLocalFoodIndex, type LocalFoodIndex } from './localFoodIndex';
export * from './localSearch';
export * from './savedFood';
