import { PHOTO_LIMITS } from '@qaris/contract';
import sharp from 'sharp';
import { Refusal } from '../../core/refusal';

const SIGNATURES = ['ffd8ff', '89504e47'];
const THUMBNAIL_EDGE = 320;

/** An upright JPEG with no metadata, and its square thumbnail. */
export async function processPhoto(bytes: Buffer): Promise<{ full: Buffer; thumbnail: Buffer }> {
  // Checked before sharp sees the file, so that its other decoders never meet a stranger's bytes.
  const opening = bytes.toString('hex', 0, 4);
  if (!SIGNATURES.some((signature) => opening.startsWith(signature)))
    throw new Refusal('not_an_image');

  // Some phone cameras write JPEGs that raise harmless warnings, so only missing data fails.
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false, autoOrient: true });
  const { width, height } = await image.metadata().catch(refuseDamaged);
  if (width * height > PHOTO_LIMITS.pixels) throw new Refusal('image_too_large');

  const full = await image
    .resize(PHOTO_LIMITS.longEdge, PHOTO_LIMITS.longEdge, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(refuseDamaged);
  const thumbnail = await sharp(full)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE)
    .webp({ quality: 68, effort: 2 })
    .toBuffer();
  return { full, thumbnail };
}

function refuseDamaged(): never {
  throw new Refusal('damaged_image');
}
