export { WeightHistoryScreen as default } from '@/components/weight/WeightHistoryScreen';
