import { PHOTO_LIMITS, type Photo } from '@qaris/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { api, CALL_TIMEOUT, Failure } from '../api';
import type { Device } from '../device';

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = Pick<ImagePicker.ImagePickerAsset, 'uri' | 'mimeType'>;

/** Some pickers ignore the limit, so more than it may come back. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<PickedPhoto[]> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    throw new Failure('camera_denied');
  }
  const launch =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  }).catch(() => {
    throw new Failure(source === 'camera' ? 'camera_denied' : 'not_an_image');
  });
  return assets ?? [];
}

/** An upright copy of at most 1600 px. A PNG stays one, since JPEG would turn its clear parts black. */
export async function shrinkPhoto({ uri, mimeType }: PickedPhoto): Promise<string> {
  try {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const longSide = original.width >= original.height ? 'width' : 'height';
    if (original[longSide] > PHOTO_LIMITS.longEdge)
      context.resize({ [longSide]: PHOTO_LIMITS.longEdge });

    const resized = await context.renderAsync();
    const saved = await resized.saveAsync(
      mimeType === 'image/png'
        ? { format: SaveFormat.PNG }
        : { format: SaveFormat.JPEG, compress: 0.8 },
    );
    // A decoded camera photo holds some 50 MB, which is too much to leave to the collector.
    [original, resized, context].forEach((held) => held.release());
    return saved.uri;
  } catch {
    throw new Failure('not_an_image');
  }
}

export async function uploadPhoto(
  { filePart }: Device,
  uri: string,
  onProgress?: (fraction: number) => void,
): Promise<Photo> {
  const body = new FormData();
  body.append('file', await filePart(uri));

  // On a slow link a photo may rightly take minutes. It times out only when nothing moves.
  const stall = new AbortController();
  let timer = setTimeout(() => stall.abort(), CALL_TIMEOUT);
  const onUploadProgress = ({ progress = 0 }): void => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), CALL_TIMEOUT);
    onProgress?.(progress);
  };
  return api
    .uploadPhoto({ body }, { timeout: 0, signal: stall.signal, onUploadProgress })
    .finally(() => clearTimeout(timer));
}
