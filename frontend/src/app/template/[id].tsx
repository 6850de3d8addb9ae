export { TemplateEditor as default } from '@/features/shell/later-screens';
