import type { FileService } from '../../src/services/types';
import { FakeEventSource } from './FakeEventSource';

interface FakeFile {
  name: string;
  text: string;
  byteCount?: number;
}

export class FakeFiles implements FileService {
  readonly filesByUri = new Map<string, FakeFile>();
  readonly sharedFiles: FakeFile[] = [];
  readonly readUris: string[] = [];
  /** What the picker returns next. Undefined stands for a cancelled picker. */
  nextPickedFile?: FakeFile;
  private readonly openedFiles = new FakeEventSource<string>();

  /** Simulates a tap on `file` in another app. */
  openFile(file: FakeFile): void {
    this.openedFiles.emitEvent(this.addFile('Inbox', file));
  }

  async writeExportFile(name: string, text: string): Promise<string> {
    return this.addFile('exports', { name, text });
  }

  async deleteExportFiles(): Promise<void> {
    for (const uri of this.filesByUri.keys()) {
      if (uri.startsWith('file:///exports/')) this.filesByUri.delete(uri);
    }
  }

  async shareFile(uri: string): Promise<void> {
    this.sharedFiles.push(this.getFile(uri));
  }

  async pickFile(): Promise<string | undefined> {
    return this.nextPickedFile && this.addFile('DocumentPicker', this.nextPickedFile);
  }

  async getByteCount(uri: string): Promise<number | undefined> {
    return this.getFile(uri).byteCount;
  }

  async readText(uri: string): Promise<string> {
    this.readUris.push(uri);
    return this.getFile(uri).text;
  }

  async deleteTemporaryCopy(uri: string): Promise<void> {
    this.filesByUri.delete(uri);
  }

  subscribeToOpenedFiles(listener: (uri: string) => void): () => void {
    return this.openedFiles.addListener(listener);
  }

  private addFile(directory: string, file: FakeFile): string {
    const uri = `file:///${directory}/${encodeURIComponent(file.name)}`;
    this.filesByUri.set(uri, file);
    return uri;
  }

  private getFile(uri: string): FakeFile {
    const file = this.filesByUri.get(uri);
    if (!file) throw new Error(`FakeFiles: no file at uri ${uri}`);
    return file;
  }
}
