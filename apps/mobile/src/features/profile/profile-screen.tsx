import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Mark, Row, RowGroup, Section, TabScreen, Text } from '@/components/ui';
import { useSignOut } from '@/data/account/use-sign-out';
import { PageLinks } from '@/features/auth/page-links';
import { HistoryRows } from '@/features/import/history-rows';
import { SanctionNotices } from '@/features/leaderboard/sanction-notices';
import { space } from '@/theme';

import { LifetimeTotals } from './lifetime-totals';
import { ProfileRows } from './profile-rows';

export function ProfileScreen(): ReactNode {
  const signOut = useSignOut();
  return (
    <TabScreen title="Profile">
      <ScrollView contentContainerStyle={styles.content}>
        <LifetimeTotals />
        <SanctionNotices />
        <Section title="You">
          <ProfileRows />
        </Section>
        <Section title="History">
          <HistoryRows />
        </Section>
        <Section title="Account">
          <RowGroup>
            <Row
              icon="eye-off-outline"
              tone="neutral"
              title="Hidden lifters"
              onPress={() => router.navigate('/profile/hidden')}
            />
            <Row
              icon="log-out-outline"
              tone="neutral"
              title="Sign out"
              onPress={() => void signOut()}
            />
            <Row
              icon="trash-outline"
              tone="danger"
              title="Delete account"
              onPress={() => router.navigate('/profile/delete')}
            />
          </RowGroup>
        </Section>
        <View style={styles.about}>
          <Mark size={28} />
          <Text variant="small" ink="muted">
            Chalkline {Constants.expoConfig?.version}
          </Text>
          <PageLinks />
        </View>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xl, padding: space.lg, paddingTop: space.sm },
  about: { alignItems: 'center', gap: space.xs },
});
