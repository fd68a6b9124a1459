import { MAX_VIDEO_SECONDS } from '@chalkline/shared';
import { File } from 'expo-file-system';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  VideoExportPreset,
} from 'expo-image-picker';

export interface PickedVideo {
  /** A copy that is the app's own. */
  uri: string;
  bytes: number;
  /** Null where the system does not say. */
  durationSeconds: number | null;
}

export type PickVideo = () => Promise<PickedVideo | 'cancelled' | 'denied'>;

/** The system's picker needs no permission, so one is looked into only when the picker fails. */
export const pickVideo: PickVideo = async () => {
  try {
    return await openPicker();
  } catch (error) {
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) return 'denied';
    throw error;
  }
};

async function openPicker(): Promise<PickedVideo | 'cancelled'> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    // Only iOS can trim a clip and export it smaller.
    allowsEditing: true,
    videoMaxDuration: MAX_VIDEO_SECONDS,
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  const asset = assets?.[0];
  if (!asset) return 'cancelled';
  return {
    uri: asset.uri,
    bytes: new File(asset.uri).size,
    durationSeconds: asset.duration ? asset.duration / 1000 : null,
  };
}
