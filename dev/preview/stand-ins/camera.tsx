import { MAX_VIDEO_SECONDS } from '@chalkline/shared';
import { useEffect, useImperativeHandle, useRef, type ReactNode } from 'react';

import type { Camera, ViewfinderProps } from '@/device/camera';

const [WIDTH, HEIGHT, FLOOR] = [360, 640, 400];
const FRAME_MS = 100;

/** Films a drawn, empty gym, so that Record and Preview can be looked at with no webcam. */
function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const recording = useRef<MediaRecorder>(null);

  useEffect(() => {
    const frames = setInterval(() => drawGym(canvas.current?.getContext('2d')), FRAME_MS);
    return () => clearInterval(frames);
  }, []);
  useEffect(onReady, [onReady]);

  useImperativeHandle(ref, () => ({
    record: () =>
      new Promise((resolve) => {
        if (!canvas.current) throw new Error('The viewfinder is closed.');
        const recorder = new MediaRecorder(canvas.current.captureStream(), {
          mimeType: 'video/mp4',
        });
        recorder.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
        recorder.start();
        recording.current = recorder;
        setTimeout(() => recorder.stop(), MAX_VIDEO_SECONDS * 1000);
      }),
    stop: () => recording.current?.stop(),
  }));

  const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
  return <canvas ref={canvas} width={WIDTH} height={HEIGHT} style={fill} />;
}

function drawGym(pen: CanvasRenderingContext2D | null | undefined): void {
  if (!pen) return;
  pen.fillStyle = '#59616B';
  pen.fillRect(0, 0, WIDTH, FLOOR);
  pen.fillStyle = '#2F3236';
  pen.fillRect(0, FLOOR, WIDTH, HEIGHT - FLOOR);
  pen.fillStyle = '#7A6244';
  pen.fillRect(20, FLOOR + 12, WIDTH - 40, 56);
}

/** To see the refusal, set `camera` to `denied` in the browser's local storage. */
const isAllowed = (): Promise<boolean> =>
  Promise.resolve(localStorage.getItem('camera') !== 'denied');

export const camera: Camera = { isAllowed, askToAllow: isAllowed, Viewfinder };
