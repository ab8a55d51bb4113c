import { DAY } from '@qaris/market';
import { expect, test } from 'vitest';
import { freshMarket } from '../support/api-test';
import { cameraPhoto, clearPng, fileForm, inspectPhoto, plainPhoto } from '../support/photos';

const market = freshMarket();
const statusOf = async (url) => (await fetch(url)).status;

test('a camera photo comes out upright, at 1600 px, with no metadata', async () => {
  const user = await market.member();
  const { url, thumbnailUrl } = await user.uploadPhoto({ body: fileForm(await cameraPhoto()) });
  const photo = await inspectPhoto(url);
  expect(photo).toMatchObject({ format: 'jpeg', width: 1200, height: 1600, corner: '#f00' });
  expect(photo.exif).toBeUndefined();
  expect(await inspectPhoto(thumbnailUrl)).toMatchObject({ width: 320, height: 320 });
});

test('a clear PNG goes on white, whatever it is called, and is not enlarged', async () => {
  const user = await market.member();
  const { url } = await user.uploadPhoto({
    body: fileForm(await clearPng(), 'notes.txt', 'text/plain'),
  });
  expect(await inspectPhoto(url)).toMatchObject({ width: 900, corner: '#fff' });
});

test('what is no usable photo is refused with the cause, and nothing is stored', async () => {
  const user = await market.member();
  const cases = [
    [Buffer.from('%PDF-1.7'), 415, 'not_an_image'],
    [
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      415,
      'not_an_image',
    ],
    [Buffer.alloc(0), 415, 'not_an_image'],
    [(await cameraPhoto()).subarray(0, 30_000), 400, 'damaged_image'],
    [Buffer.alloc(16 * 1024 * 1024, 0xff), 413, 'image_too_large'],
    [await plainPhoto('#fff', 8000, 6400), 413, 'image_too_large'],
  ];
  for (const [bytes, status, code] of cases)
    await expect(user.upload(bytes)).rejects.toMatchObject({ status, code });
  await expect(user.uploadPhoto({ body: new FormData() })).rejects.toMatchObject({ status: 400 });
  await expect(user.uploadPhoto({ body: {} })).rejects.toMatchObject({ status: 415 });
  expect(await market.storedFiles()).toEqual([]);
});

test('an upload opens only by its signed link, which expires, until a listing shows it', async () => {
  const user = await market.member();
  const signed = await user.upload();
  const [bare] = signed.split('?');
  expect(
    await Promise.all([signed, bare, signed.replace('expires=', 'expires=9')].map(statusOf)),
  ).toEqual([200, 404, 404]);

  market.passTime(DAY);
  expect(await statusOf(signed)).toBe(404);
  expect((await user.post({ photos: [signed] })).photos).toEqual([bare]);
  expect(await statusOf(bare)).toBe(200);
});

test("only one's own uploads can be attached", async () => {
  const [owner, other] = [await market.member(), await market.member()];
  for (const url of [await owner.upload(), 'https://example.com/truck.jpg']) {
    await expect(other.post({ photos: [url] })).rejects.toMatchObject({
      fields: { photos: 'unknown_upload' },
    });
    await expect(other.updateMe({ body: { avatarUrl: url } })).rejects.toMatchObject({
      fields: { avatarUrl: 'unknown_upload' },
    });
  }
});

test('files go with the last listing that shows them', async () => {
  const user = await market.member();
  const first = await user.post();
  const second = await user.post({ photos: first.photos });
  await user.deleteListing({ id: first.id });
  await market.jobsDone();
  expect(await statusOf(second.photos[0])).toBe(200);

  await user.deleteListing({ id: second.id });
  await market.jobsDone();
  expect(await market.storedFiles()).toEqual([]);
});

test('uploads never attached are removed after seven days', async () => {
  const user = await market.member();
  const forgotten = await user.upload();
  await user.post();
  market.passTime(6 * DAY);
  await market.runJob('tidyUp');
  expect(await market.storedFiles()).toHaveLength(4);

  market.passTime(2 * DAY);
  await market.runJob('tidyUp');
  expect(await market.storedFiles()).toHaveLength(2);
  await expect(user.post({ photos: [forgotten] })).rejects.toMatchObject({
    fields: { photos: 'unknown_upload' },
  });
});
