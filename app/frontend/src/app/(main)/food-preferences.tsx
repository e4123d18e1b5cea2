export { FoodPreferencesScreen as default } from '@/components/foodPreferences/FoodPreferencesScreen';
