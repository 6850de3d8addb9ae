export { HistoryTab as default } from '@/features/shell/later-screens';
