import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export type Paper = PDFKit.PDFDocument;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The app's light colours, since paper has no dark mode. */
export const INKS = {
  paper: '#FFFFFF',
  well: '#F2F4F7',
  line: '#D8DADE',
  text: '#1B1B1C',
  muted: '#63646E',
  brand: '#203686',
  brandTint: '#E1F0FF',
  moon: '#FFED32',
  good: '#17633A',
  goodTint: '#DFF3E6',
  bad: '#B71C1C',
  badTint: '#FDE7E7',
  finfish: '#DEEBF8',
  shellfish: '#DDEEE8',
  crustacean: '#FCE9DC',
  other: '#F1E5F3',
};

export type Ink = keyof typeof INKS;

/** `size` is in points. Pages stay open to the end, so that each can be given "Page 1 of 3". */
export function drawPdf(
  title: string,
  size: [width: number, height: number],
  draw: (paper: Paper) => void,
): Promise<Buffer> {
  const paper = new PDFDocument({
    size,
    margin: 0,
    bufferPages: true,
    pdfVersion: '1.7',
    lang: 'en-CA',
    displayTitle: true,
    info: { Title: title, Creator: 'Tidecall' },
  });
  draw(paper);
  paper.end();
  return buffer(paper);
}

export function drawPanel(paper: Paper, box: Box, ink: Ink, radius: number): void {
  paper.roundedRect(box.x, box.y, box.width, box.height, radius).fill(INKS[ink]);
}
