import { ImageManipulator } from 'expo-image-manipulator';
import { fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import PagerView from 'react-native-pager-view';
import { launch, server, tap, type } from './support/launch';

test('the feed words ages with Arabic plurals, and reloads on a pull', async () => {
  server.addListing({
    title: 'دينا ثلاجة',
    priceSar: '45000.00',
    createdAt: new Date(Date.now() - 2.5 * 3600_000).toISOString(),
  });
  launch();
  expect(await screen.findByRole('link')).toHaveTextContent(/45,000 ر\.س.*قبل ساعتين/);

  server.addListing({ title: 'تريلا جديدة' });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(await screen.findByText('تريلا جديدة')).toBeOnTheScreen();
});

test('the native pager runs right to left, and the counter follows it', async () => {
  const { id } = server.addListing({
    title: 'دينا ثلاجة',
    photos: ['https://qaris.test/1.jpg', 'https://qaris.test/2.jpg'],
  });
  launch({ path: `/listing/${id}` });
  await screen.findByText(/1 \/ 2/);

  const pager = screen.UNSAFE_getByType(PagerView);
  expect(pager.props.layoutDirection).toBe('rtl');
  fireEvent(pager, 'pageSelected', { nativeEvent: { position: 1 } });
  expect(screen.getByText(/2 \/ 2/)).toBeOnTheScreen();
});

test("a camera's HEIC is resized to a JPEG, uploaded from the draft's copy, and published", async () => {
  launch({ isSignedIn: true, path: '/post' });
  await tap(/قطع غيار/, 'link');
  await tap('الكاميرا');
  await screen.findByLabelText('الصورة 1 من 1');
  await tap('التالي');
  await type('عنوان الإعلان', 'كمبروسر كارير');
  await type('السعر', '٣ آلاف');
  await tap('التالي');
  await tap('انشر');
  await screen.findByText('إعلاناتي');

  const { resize, image } = ImageManipulator.manipulate();
  expect(resize).toHaveBeenCalledWith({ height: 1600 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(server.callsTo('uploadPhoto')[0].body.getAll('file')).toMatchObject([
    { uri: expect.stringMatching(/document.*draft-/) },
  ]);
  expect(server.listings).toMatchObject([
    { title: 'كمبروسر كارير', priceSar: '3000.00', photoCount: 1 },
  ]);
});
