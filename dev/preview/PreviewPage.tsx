import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { ControlPanel } from './ControlPanel';

const MIN_WIDTH_FOR_PANEL = 860;

const STYLE = `
  .preview { display: flex; flex-wrap: wrap; gap: 32px; justify-content: center; align-items: flex-start;
    width: 100%; box-sizing: border-box; padding: 16px; overflow: auto;
    background: #dad7cd; color: #17201b; font: 14px/1.4 system-ui, sans-serif }
  .preview iframe { position: sticky; top: 0; width: 390px; height: min(844px, 100vh - 48px);
    border: 8px solid #101512; border-radius: 28px }
  .preview aside { display: grid; gap: 12px; width: 380px }
  .preview section { display: grid; gap: 8px; padding: 14px; border-radius: 12px; background: #fff }
  .preview h2, .preview p { margin: 0 }
  .preview h2 { font-size: 15px }
  .preview small { color: #56605a }
  .preview label { display: flex; gap: 12px; justify-content: space-between; align-items: center }
  .preview select, .preview input { width: 220px; box-sizing: border-box }
  .preview button, .preview select, .preview input { padding: 6px 8px; font: inherit }
  @media (max-width: ${MIN_WIDTH_FOR_PANEL}px) { .preview iframe { position: static } }
`;

const queryClient = new QueryClient();

/** A wide window, or `?controls`, gets the control panel beside a frame that holds the app. */
export function shouldShowPreviewPage(): boolean {
  const isRequested = new URLSearchParams(location.search).has('controls');
  return window === window.top && (isRequested || window.innerWidth >= MIN_WIDTH_FOR_PANEL);
}

export function PreviewPage() {
  return (
    <QueryClientProvider client={queryClient}>
      <style>{STYLE}</style>
      <main className="preview">
        <iframe title="Pegwise" src={location.pathname + location.search} />
        <ControlPanel />
      </main>
    </QueryClientProvider>
  );
}
