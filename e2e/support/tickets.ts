import type { Page } from '@playwright/test';

import type { Phone } from './Phone';

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Draws a bottle on a `background` colour and returns it as a JPEG file. */
export async function createPhoto(page: Page, background: string): Promise<PickedFile> {
  const dataUrl = await page.evaluate((color) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context.');
    const shapes = {
      [color]: 'M0 0h600v800H0z',
      saddlebrown: 'M265 130h70v130q75 30 75 110v320H190V370q0-80 75-110z',
      ivory: 'M215 420h170v170H215z',
    };
    for (const [fillStyle, path] of Object.entries(shapes)) {
      context.fillStyle = fillStyle;
      context.fill(new Path2D(path));
    }
    return canvas.toDataURL('image/jpeg');
  }, background);
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: `${background}.jpg`, mimeType: 'image/jpeg', buffer };
}

export async function pickPhotos(phone: Phone, files: PickedFile[]): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Choose photos from the gallery').click();
  await (await fileChooser).setFiles(files);
}

export const TICKET_SUBJECT = 'A bottle was leaking';

export async function fillTicketForm(phone: Phone): Promise<void> {
  await phone.getField('Subject').fill(TICKET_SUBJECT);
  await phone.getField('What happened?').fill('The seal was broken and the bag was wet inside.');
}
