import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button, EmptyState, type NoticeProps } from '@/components/ui';

export function NothingLifted(message: NoticeProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState {...message}>
        <Button label="Log a lift" icon="add" onPress={() => router.navigate('/new-set')} />
      </EmptyState>
    </ScrollView>
  );
}
