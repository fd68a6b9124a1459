import { shareAsync } from 'expo-sharing';

const FILE_TYPES = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  mp4: { mimeType: 'video/mp4', UTI: 'public.mpeg-4' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** Opens the system's share sheet on a file. */
export type ShareFile = (uri: string, type: keyof typeof FILE_TYPES) => Promise<void>;

export const shareFile: ShareFile = (uri, type) => shareAsync(uri, FILE_TYPES[type]);
