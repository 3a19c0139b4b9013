import { buildPreview } from './buildPreview';

buildPreview();
