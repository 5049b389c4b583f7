import type { Pdf } from './pdf';
import { toast } from './toast';

/** Never revoked: a tab that shows the file reads it again to print or save it. */
function addressOf({ name, content }: Pdf): string {
  return URL.createObjectURL(new File([content], name, { type: 'application/pdf' }));
}

export async function savePdf(pdf: Pdf): Promise<void> {
  Object.assign(document.createElement('a'), { href: addressOf(pdf), download: pdf.name }).click();
  toast.success(`Downloaded ${pdf.name}.`);
}

/** In the browser's own viewer, since a phone's browser cannot print a PDF from a hidden frame. */
export async function printPdf(pdf: Pdf): Promise<void> {
  if (window.open(addressOf(pdf))) toast.success('Opened in a new tab, ready to print.');
  else toast.error('Your browser blocked the new tab. Download the PDF, and print that.');
}

export const SHARE_LABEL = 'Download PDF';
export { savePdf as sharePdf };
