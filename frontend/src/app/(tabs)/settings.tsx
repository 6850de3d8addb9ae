export { SettingsTab as default } from '@/features/shell/later-screens';
