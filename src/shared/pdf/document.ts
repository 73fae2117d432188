import type {Markup} from './markup';

export interface DocumentImage {
  /** The absolute path of a JPEG. */
  path: string;
  /** Identifies the image to the driver if its file is missing. */
  name: string;
}

/** A position that the contents and the PDF outline refer to. */
export interface Bookmark {
  /** Unique within a document. */
  id: string;
  title: string;
}

/** What is known only after pagination. It must not affect a block's height. */
export interface RenderContext {
  getPageNumber(bookmarkId: string): number;
  /** Returns a data URI, or null if the file is missing or unreadable. */
  getImageUri(image: DocumentImage): string | null;
}

/** A full-width box of a known height that is never split between pages. */
export interface Block {
  height: number;
  /** Dropped at the top of a page. */
  marginTop?: number;
  keepWithNext?: boolean;
  startsPage?: boolean;
  /** Repeated above this block when it begins a page: a section title or a table header. */
  continuationBlocks?: readonly Block[];
  bookmark?: Bookmark;
  /** The images whose URIs `render` asks for. */
  images?: readonly DocumentImage[];
  render(context: RenderContext): Markup;
}

/** A run of blocks that begins on a new page. */
export interface Chapter {
  /** Printed in the header of each page. */
  title: string;
  /** Called once to count pages and again to print them, so only one chapter is in memory. */
  loadBlocks(): Promise<Block[]>;
}

export interface ImageSettings {
  /** In pixels. */
  maxLongEdge: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
}

export interface PdfDocument {
  /** Without an extension. It is sanitized before use. */
  baseName: string;
  title: string;
  /** Printed in the header of each page. */
  author: string;
  createdAt: number;
  watermark: string | null;
  /** `fitEmail` selects the largest images that keep the file small enough to e-mail. */
  imageSettings: ImageSettings | 'fitEmail';
  chapters: readonly Chapter[];
}
