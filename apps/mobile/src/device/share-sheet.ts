import { shareAsync } from 'expo-sharing';

const FILE_TYPES = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** Opens the system's share sheet on a file. */
export type ShareFile = (uri: string, type: keyof typeof FILE_TYPES) => Promise<void>;

export const shareFile: ShareFile = (uri, type) => shareAsync(uri, FILE_TYPES[type]);
