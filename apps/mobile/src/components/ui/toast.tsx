import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { corner, HAIRLINE, space, TOUCH_TARGET, usePalette } from '@/theme';

import { Button } from './button';
import { Notice, type NoticeProps } from './notice';

interface ToastContent extends NoticeProps {
  action?: { label: string; onPress: () => void };
  /** Watches for the toast to become untrue. Returns how to stop watching. */
  hideWhen?: (hide: () => void) => () => void;
}

/** Toasts stand below a screen's header, so that Back stays in reach. */
const HEADER_ROOM = 64;

const READING_MS = 4000;
const READING_AND_ACTING_MS = 8000;

export function showToast(content: ToastContent): void {
  const visibilityTime = content.action ? READING_AND_ACTING_MS : READING_MS;
  Toast.show({ type: 'notice', props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility(`${content.title}. ${content.detail ?? ''}`);
}

export function showFailure(content: Omit<ToastContent, 'icon' | 'tone'>): void {
  showToast({ icon: 'alert-circle', tone: 'danger', ...content });
}

export function hideToast(): void {
  Toast.hide();
}

/** Mounted once, above every screen. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={{ notice: renderToast }} topOffset={insets.top + HEADER_ROOM} />;
}

function renderToast({ props, isVisible }: ToastConfigParams<ToastContent>): ReactNode {
  // The library only slides a toast off the screen, where a screen reader would still find it.
  return isVisible && <ToastCard {...props} />;
}

function ToastCard({ action, hideWhen, ...notice }: ToastContent): ReactNode {
  const palette = usePalette();
  useEffect(() => hideWhen?.(hideToast), [hideWhen]);
  return (
    <Pressable
      accessible={false}
      onPress={() => Toast.hide()}
      style={[
        styles.toast,
        { borderColor: palette.outline, backgroundColor: palette.tint[notice.tone ?? 'neutral'] },
      ]}
    >
      <View style={styles.notice}>
        <Notice {...notice} />
      </View>
      {action && (
        <Button
          label={action.label}
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: space.lg,
    borderWidth: HAIRLINE,
    borderRadius: corner.card,
  },
  notice: { flexGrow: 1, flexBasis: '68%' },
  action: { minHeight: TOUCH_TARGET, margin: space.md, marginLeft: 0, borderRadius: corner.small },
});
