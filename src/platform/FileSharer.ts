export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharer {
  /** Opens the system share sheet for `file`. */
  shareFile(file: TextFile): Promise<void>;
}
