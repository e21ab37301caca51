export type ClipboardService = {
  getText: () => Promise<string>;
  setText: (text: string) => Promise<void>;
};
