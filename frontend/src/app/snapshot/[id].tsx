export { SnapshotScreen as default } from '@/features/chat/SnapshotScreen';
