/** The system share sheet. */
export type ShareService = {
  shareText: (text: string) => Promise<void>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
};
