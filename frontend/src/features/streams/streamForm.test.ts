import { createStreamSchema } from './streamForm';

test('rejects a broadcast address as the live URL', () => {
  const { error } = createStreamSchema('').shape.liveUrl.safeParse('rtmp://live.example.com/hall');

  expect(error?.issues[0]?.message).toMatch(/playback link/);
});
