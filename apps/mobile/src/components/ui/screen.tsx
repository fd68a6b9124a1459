import { HeaderHeightContext } from 'expo-router/react-navigation';
import { use, useRef, type PropsWithChildren, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HAIRLINE, space, usePalette } from '@/theme';

import { Text } from './text';
import { useFieldInView } from './use-field-in-view';

interface ScreenProps {
  /** The main actions, held under the thumb and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scrolling screen of the stack, with or without a header. */
export function Screen({ footer, scrollRef, children }: PropsWithChildren<ScreenProps>): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
  const { scrollProps, contentRef } = useFieldInView(scroll);
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const safeArea = { paddingTop: headerHeight > 0 ? 0 : insets.top, paddingBottom: insets.bottom };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: palette.canvas }]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        <ScrollView
          ref={scroll}
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.tall}
        >
          <View ref={contentRef} style={[styles.tall, styles.content]}>
            {children}
          </View>
        </ScrollView>
        {footer && <View style={[styles.footer, { borderColor: palette.divider }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

interface TabScreenProps {
  title: string;
  /** A small control at the title's other end. */
  action?: ReactNode;
}

/** A tab: its large title, then a list or scroll view of its own. */
export function TabScreen({
  title,
  action,
  children,
}: PropsWithChildren<TabScreenProps>): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: palette.canvas }]}>
      <View style={styles.title}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tall: { flexGrow: 1 },
  content: { gap: space.xl, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: HAIRLINE,
  },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 64,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
