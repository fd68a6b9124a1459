/** One account's videos on this phone. They go by file name, since iOS moves the folder. */
export interface VideoFolder {
  /** Moves a recorded or picked file in, out of the cache that the system clears. Gives its name. */
  keep: (uri: string) => Promise<string>;
  uriOf: (fileName: string) => Promise<string>;
  thumbnailOf: (fileName: string) => Promise<string>;
  /** The body of its upload, or null where the file is gone. */
  formOf: (fileName: string) => Promise<FormData | null>;
  remove: (fileName: string) => Promise<void>;
  keepOnly: (fileNames: string[]) => Promise<void>;
}

export type OpenVideoFolder = (userId: string) => VideoFolder;
