import sharp from 'sharp';
import { aimAt } from './drawing/camera';
import { render } from './drawing/render';
import { shadowOf } from './drawing/shadow';
import { svgDocument } from './drawing/svg';
import { shotFor, type Picture } from './picture';
import { backdrop } from './scenes';

export type { Picture, VehiclePicture } from './picture';

/**
 * A 1200×900 JPEG that stands in for a seller's photo. Subjects are small 3D models projected into
 * SVG, so one model gives every view of a truck.
 */
export function drawPicture(picture: Picture): Promise<Buffer> {
  const shot = shotFor(picture);
  const subject = shot.objects.flat();
  const camera = aimAt(shot.focus ?? subject, shot);
  const content =
    backdrop(picture.scene, camera) +
    render([...shot.objects.flatMap(shadowOf), ...subject], camera);
  const svg = svgDocument(content, picture.mirrored ?? false);
  return sharp(Buffer.from(svg))
    .removeAlpha()
    .jpeg({ quality: 86, optimiseCoding: false })
    .toBuffer();
}
