import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui';

/** A button in place, and a shortcut in the header for whoever will not scroll that far. */
export function ShareButtons({ liftId }: { liftId: string }): ReactNode {
  const open = (): void => router.navigate(`/lifts/${liftId}/share`);
  const headerRight = (): ReactNode => (
    <IconButton label="Share this lift" icon="share-outline" onPress={open} />
  );
  return (
    <>
      <Stack.Screen options={{ headerRight }} />
      <Button label="Share Card" icon="share-outline" onPress={open} />
    </>
  );
}
