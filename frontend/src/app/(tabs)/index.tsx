export { MarketsTab as default } from '@/features/markets/MarketsTab';
