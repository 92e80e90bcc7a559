import { registerRootComponent } from 'expo';

import { registerApp } from '@/registerApp';

import { createPreviewAdapters } from './adapters/previewAdapters';
import { prepareBrowser } from './preview/prepareBrowser';
import { previewDevice } from './preview/previewDevice';
import { PreviewPage, shouldShowPreviewPage } from './preview/PreviewPage';

if (shouldShowPreviewPage()) {
  registerRootComponent(PreviewPage);
} else {
  prepareBrowser();
  registerApp(createPreviewAdapters(previewDevice));
}
