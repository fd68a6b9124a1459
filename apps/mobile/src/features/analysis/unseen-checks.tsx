import type { SetCheck } from '@chalkline/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Section, Text } from '@/components/ui';

/** The checks that this video could not show, grouped by what would bring them into sight. */
export function UnseenChecks({ checks }: { checks: SetCheck[] }): ReactNode {
  const remedies = [...new Set(checks.flatMap(({ howToFilm }) => howToFilm ?? []))];
  if (remedies.length === 0) return null;

  const namesFor = (remedy: string): string[] =>
    checks.filter(({ howToFilm }) => howToFilm === remedy).map(({ name }) => name);

  return (
    <Section title="Not seen in this video">
      <Card>
        {remedies.map((remedy) => (
          <View key={remedy} accessible>
            <Text variant="smallStrong" ink="neutral">
              {namesFor(remedy).join(' · ')}
            </Text>
            <Text variant="small" ink="muted">
              {remedy}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
