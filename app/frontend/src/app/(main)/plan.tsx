export { YourPlanScreen as default } from '@/components/yourPlan/YourPlanScreen';
