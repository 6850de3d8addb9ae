export { HistoryTab as default } from '@/features/history/HistoryTab';
