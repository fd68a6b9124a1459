import { PAGE_PATHS } from '@chalkline/shared';
import { trimEnd } from 'es-toolkit';
import { Linking } from 'react-native';

import { useDevice } from '@/device/device';

/** Opens one of the server's web pages in the browser. */
export function useOpenPage(page: keyof typeof PAGE_PATHS): () => void {
  const { apiUrl } = useDevice();
  return () => void Linking.openURL(trimEnd(apiUrl, '/') + PAGE_PATHS[page]);
}
