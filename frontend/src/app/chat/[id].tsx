export { ChatScreen as default } from '@/features/shell/later-screens';
