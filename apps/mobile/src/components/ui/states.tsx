import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Button } from './button';
import { TintedIcon } from './icon';
import type { NoticeProps } from './notice';
import { Spinner } from './spinner';
import { Text } from './text';

/** Fills a screen that has nothing to show. Its children are the ways forward. */
export function EmptyState({
  icon,
  tone,
  title,
  detail,
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  return (
    <View style={styles.centre}>
      <TintedIcon name={icon} tone={tone} size={64} />
      <View style={styles.stack}>
        <Text variant="heading" role="heading" centred>
          {title}
        </Text>
        {detail !== undefined && (
          <Text ink="muted" centred>
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.stack}>{children}</View>
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  detail: string;
  onRetry: () => void;
}

export function ErrorState({ title, detail, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon="cloud-offline-outline" tone="neutral" title={title} detail={detail}>
      <Button label="Try again" kind="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.centre}>
      <Spinner label={label} size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  stack: { alignSelf: 'stretch', gap: space.sm },
});
