export { ChartScreen as default } from '@/features/shell/later-screens';
