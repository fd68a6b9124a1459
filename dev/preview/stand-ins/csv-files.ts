import { getDocumentAsync } from 'expo-document-picker';

import type { CsvFiles } from '@/device/csv-files';

export const csvFiles: CsvFiles = {
  pick: async () => (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null,
  write: (name, bytes) => URL.createObjectURL(new File([bytes], name, { type: 'text/csv' })),
  erase: () => Promise.resolve(),
};
