export { SnapshotScreen as default } from '@/features/shell/later-screens';
