import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice, Row, RowGroup, Section } from '@/components/ui';
import { failureOf, type LoggedLift } from '@/data/log/logged-lift';
import { AddVideo } from '@/features/lifts/add-video';
import { videoMark } from '@/features/lifts/marks';
import { RetryVideo } from '@/features/lifts/retry-video';

/** For a set with no analysis: how far its video has got, or the way to add one. */
export function FormSection({ lift }: { lift: LoggedLift }): ReactNode {
  const openProgress = (): void => router.navigate(`/lifts/${lift.id}/upload`);
  const failure = failureOf(lift);
  const mark = videoMark(lift);

  function content(): ReactNode {
    if (!mark) return <AddVideo lift={lift} isMain onQueued={openProgress} />;
    if (failure === null) {
      return (
        <RowGroup>
          <Row
            icon={mark.icon}
            title={mark.label}
            detail="See its progress"
            onPress={openProgress}
          />
        </RowGroup>
      );
    }
    return (
      <>
        <Notice icon="alert-circle" tone="danger" title={`No score: ${failure}`} />
        <RetryVideo lift={lift} onQueued={openProgress} />
      </>
    );
  }

  return (
    <Section title="Form" aside={mark ? undefined : 'Add a video for a score'}>
      {content()}
    </Section>
  );
}
