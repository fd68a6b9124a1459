import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/use-back-button';
import { MOTION_MS, space, usePalette } from '@/theme';

import { IconButton } from './button';
import { Text } from './text';

interface SheetProps {
  title: string;
  onClose: () => void;
}

const SLIDE = { duration: MOTION_MS };

/**
 * A sheet over the screen, open for as long as it is mounted. Its children are drawn at the app's
 * root, so they cannot use the account's providers.
 */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);

  useEffect(() => sheet.current?.present(), []);
  useBackButton(() => sheet.current?.dismiss());

  return (
    <BottomSheetModal
      ref={sheet}
      // Left accessible, the sheet is one element to VoiceOver and its words are never read.
      accessible={false}
      animationConfigs={SLIDE}
      topInset={insets.top + space.xl}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: palette.card }}
      handleIndicatorStyle={{ backgroundColor: palette.outline }}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View aria-modal style={[styles.content, { paddingBottom: insets.bottom + space.xl }]}>
          <View style={styles.heading}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <IconButton
              label="Close"
              icon="close"
              kind="secondary"
              onPress={() => sheet.current?.dismiss()}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingHorizontal: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
