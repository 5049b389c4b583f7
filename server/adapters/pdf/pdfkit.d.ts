// pdfkit takes an opened font, which saves parsing it for each document. Its types lag behind.
declare namespace PDFKit.Mixins {
  interface PDFFont {
    font(src: import('fontkit').Font, size?: number): this;
  }
}
