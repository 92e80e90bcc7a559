import { registerApp } from '@/registerApp';

import { createPreviewAdapters } from './adapters/previewAdapters';
import { prepareBrowser } from './preview/prepareBrowser';
import { previewDevice } from './preview/previewDevice';

prepareBrowser();
registerApp(createPreviewAdapters(previewDevice));
