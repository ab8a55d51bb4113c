import { randomUUID } from 'node:crypto';
import { act, screen } from 'expo-router/testing-library';
import { launch, server, socket, tap, type } from './support/launch';

test('a message written before the socket is up goes out when it connects', async () => {
  const { id } = server.addConversation(server.addListing({ title: 'دينا ثلاجة' }));
  socket.server.on('message:send', (input, acknowledge) =>
    acknowledge({
      ok: true,
      message: {
        ...input,
        id: randomUUID(),
        seq: 1,
        senderId: server.user.id,
        createdAt: new Date().toISOString(),
      },
    }),
  );
  launch({ isSignedIn: true, path: `/chat/${id}` });
  await type('اكتب رسالة', 'كم آخر؟');
  await tap('إرسال');
  await screen.findByLabelText('لم تُرسل');

  act(() => void socket.connect());
  await screen.findByLabelText('أُرسلت');
  expect(screen.getAllByText('كم آخر؟')).toHaveLength(1);
});

test("a notification's banner opens its screen, and a repeat of it is ignored", async () => {
  const listing = server.addListing({ title: 'دينا ثلاجة' });
  const notice = {
    id: randomUUID(),
    type: 'followed_post',
    refId: listing.id,
    read: false,
    actorName: 'أسطول نجد',
    listingTitle: listing.title,
  };
  launch({ isSignedIn: true });
  await screen.findByText('دينا ثلاجة');

  act(() => void socket.push('notification:new', notice));
  await tap(/إعلان جديد من أسطول نجد/, 'link');
  await screen.findByText('راسل المعلن');
  await tap('رجوع');
  act(() => void socket.push('notification:new', notice));
  expect(screen.queryByText(/إعلان جديد/)).toBeNull();
  expect(server.callsTo('readNotification')).toMatchObject([{ id: notice.id }]);
});
