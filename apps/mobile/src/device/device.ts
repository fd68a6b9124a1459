import { createContext, type ComponentType } from 'react';

import { useProvided } from '@/lib/use-provided';

import type { AppleId } from './apple-sign-in';
import type { Beep } from './beeps';
import type { Camera } from './camera';
import type { CaptureView } from './capture-view';
import type { ClipFiles } from './clip-files';
import type { Confirm } from './confirm';
import type { ReportError } from './crash-reports';
import type { CsvFiles } from './csv-files';
import type { DayPickerProps } from './day-picker';
import type { KeepAwake } from './keep-awake';
import type { DiskStore, KeyValueStore } from './key-value-store';
import type { WatchNetwork } from './network';
import type { ShareFile } from './share-sheet';
import type { OpenVideoFolder } from './video-folder';
import type { PickVideo } from './video-library';

/** What only a phone has. An entry point hands in the real thing or a stand-in. */
export interface Device {
  apiUrl: string;
  /** Holds the sign-in. */
  keychain: KeyValueStore;
  /** Small, for the queue and the last leaderboard. */
  storage: DiskStore;
  /** Roomy, for the copy of the log, so that a long log never crowds out the queue. */
  cache: DiskStore;
  watchNetwork: WatchNetwork;
  keepAwake: KeepAwake;
  confirm: Confirm;
  captureView: CaptureView;
  shareFile: ShareFile;
  csvFiles: CsvFiles;
  clipFiles: ClipFiles;
  /** Null on Android. */
  appleId: AppleId | null;
  reportError: ReportError;
  camera: Camera;
  beep: Beep;
  pickVideo: PickVideo;
  videoFolder: OpenVideoFolder;
  DayPicker: ComponentType<DayPickerProps>;
  /** The haptic that marks a record. */
  celebrate: () => void;
  /** Opens this app's page in the system's Settings. */
  openSettings: () => Promise<void>;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useProvided(DeviceContext, 'device');
}
