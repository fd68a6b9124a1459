import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { useOpenPage } from '@/hooks/use-open-page';
import { space } from '@/theme';

/** Quiet links to the server's two web pages. */
export function PageLinks(): ReactNode {
  return (
    <View style={styles.links}>
      <PageLink label="Privacy" onPress={useOpenPage('privacy')} />
      <PageLink label="Deleting an account" onPress={useOpenPage('deleteAccount')} />
    </View>
  );
}

function PageLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Text variant="small" ink="muted" centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl },
  link: { justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
