import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreRing } from '@/components/charts/score-ring';
import { Badge, Button, Card, Notice, Row, RowGroup, Section, Text } from '@/components/ui';
import { failureOf, type LoggedLift } from '@/data/log/logged-lift';
import { VideoSources } from '@/features/capture/video-sources';
import { scoreTone, space } from '@/theme';

import { VERIFIED, videoMark } from '../marks';
import { RetryVideo } from '../retry-video';
import { useSendVideo } from '../use-send-video';

/** The lift's score, or how far its video has got, or the way to add one. */
export function FormSection({ lift }: { lift: LoggedLift }): ReactNode {
  const openProgress = (): void => router.navigate(`/lifts/${lift.id}/upload`);
  const send = useSendVideo(lift.id, openProgress);
  const failure = failureOf(lift);
  const mark = videoMark(lift);

  function content(): ReactNode {
    if (lift.formScore !== null) return <Scored lift={lift} score={lift.formScore} />;
    if (!mark) return <VideoSources onChosen={send} />;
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

function Scored({ lift, score }: { lift: LoggedLift; score: number }): ReactNode {
  const tone = scoreTone(score, lift.partlySeen);
  return (
    <Card>
      <View style={styles.scored}>
        <ScoreRing label={`Form score ${score} out of 100`} score={score} tone={tone} size={64}>
          <Text variant="heading" allowFontScaling={false}>
            {score}
          </Text>
        </ScoreRing>
        <View style={styles.words}>
          <Text variant="strong">{lift.partlySeen ? 'Form score, partly seen' : 'Form score'}</Text>
          {lift.verified ? <Badge {...VERIFIED} /> : <Badge label="Not verified" />}
        </View>
      </View>
      <Button label="Open analysis" onPress={() => router.navigate(`/lifts/${lift.id}/analysis`)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  scored: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});
