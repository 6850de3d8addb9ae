export { TemplateEditor as default } from '@/features/templates/TemplateEditor';
