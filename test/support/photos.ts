import sharp from 'sharp';

export function plainPhoto(background = '#3366aa', width = 640, height = 480) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** What a phone held upright saves: landscape pixels, a tag that turns them, and where it was. Red is the top. */
export async function cameraPhoto() {
  const red = await plainPhoto('#ff0000', 2016, 3024);
  return sharp({ create: { width: 4032, height: 3024, channels: 3, background: '#0000ff' } })
    .composite([{ input: red, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '24/1 42/1 0/1' } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

export function clearPng() {
  return sharp({ create: { width: 900, height: 600, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer();
}

export function fileForm(bytes, name = 'photo.jpg', type = 'image/jpeg') {
  const form = new FormData();
  form.append('file', new Blob([bytes], { type }), name);
  return form;
}

/** A served photo's metadata, and the colour of its top corner rounded to the nearest primary. */
export async function inspectPhoto(url) {
  const image = sharp(Buffer.from(await (await fetch(url)).arrayBuffer()));
  const metadata = await image.metadata();
  const pixel = await image
    .extract({ left: metadata.width - 9, top: 8, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return {
    ...metadata,
    corner: `#${[...pixel].map((level) => (level > 127 ? 'f' : '0')).join('')}`,
  };
}
