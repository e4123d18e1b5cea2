export * from './customFood';
export {
  findEnergyWarning,
  foodLabelSchema,
  MAX_LABEL_TEXT_LENGTH,
  type EnergyWarningCode,
  type FoodLabel,
  type FoodLabelErrorCode,
} from './foodLabel';
export { appendCatalogFoods, type FoodFilters } from './foodLists';
export * from './foodWarning';
export { createLocalFoodIndex, type LocalFoodIndex } from './localFoodIndex';
export * from './localSearch';
export * from './savedFood';
export * from './suggestions';
