export { MealDetailScreen as default } from '@/components/mealDetail/MealDetailScreen';
