export { buildPreview as default } from '../../tools/preview/previewServer';
