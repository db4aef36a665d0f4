import type { FileService, IncomingFile, SharedFile } from '@/services/services';
import type { FontFamily } from '@/theme/tokens';

const FONT_URLS = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Sharing downloads the file, and picking uses the browser's file chooser. */
export class BrowserFileService implements FileService {
  private readonly listeners = new Set<(file: IncomingFile) => void>();

  async shareFile({ fileName, mimeType, bytes }: SharedFile): Promise<void> {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    anchor.download = fileName;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  }

  pickFile(): Promise<IncomingFile | null> {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files && createIncomingFile(input.files[0]));
      input.oncancel = () => resolve(null);
      input.click();
    });
  }

  subscribeToOpenedFiles(listener: (file: IncomingFile) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async readFont(fontFamily: FontFamily): Promise<Uint8Array> {
    const response = await fetch(FONT_URLS[`../../assets/fonts/${fontFamily}.ttf`]);
    return new Uint8Array(await response.arrayBuffer());
  }

  /** Delivers a file as if another app had opened it with Washwright. */
  openFile(file: File): void {
    this.listeners.forEach(listener => listener(createIncomingFile(file)));
  }
}

function createIncomingFile(file: File): IncomingFile {
  return {
    uri: file.name,
    readBytes: async maxByteCount =>
      new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer()),
  };
}
