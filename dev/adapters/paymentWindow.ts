/** Shows the provider's page over the app, as the phone's in-app browser does. */
export async function openPaymentWindow(url: string): Promise<void> {
  const overlay = document.createElement('div');
  overlay.style.cssText =
    'position:fixed;inset:0;z-index:9999;display:grid;grid-template-rows:auto 1fr;background:#fff';
  const closeButton = document.createElement('button');
  closeButton.textContent = 'Return to Pegwise';
  closeButton.style.cssText =
    'height:52px;border:0;background:#17201b;color:#fff;font:600 16px system-ui';
  closeButton.onclick = () => overlay.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    src: url,
    title: 'Payment page',
  });
  frame.style.cssText = 'width:100%;height:100%;border:0';
  // The second load is the page that follows a choice.
  frame.onload = () => {
    frame.onload = () => overlay.remove();
  };
  overlay.append(closeButton, frame);
  document.body.append(overlay);
}
