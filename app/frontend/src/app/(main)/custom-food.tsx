export { CustomFoodScreen as default } from '@/components/customFoods/CustomFoodScreen';
