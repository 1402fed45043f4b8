const FRAME_ID = 'printed-page';

/** expo-print would print the app's own screen here, so the page is printed from a hidden frame. */
export async function printPage(html: string): Promise<void> {
  // Some browsers return from print() while their dialog is open, so a frame stays until the next one.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const sharePdf = undefined;
