import { buildVideoSource } from './videoSource';

test('sends the credentials of a URL as a header', () => {
  expect(buildVideoSource('https://viewer:p%40ss@live.example.com/hall/index.m3u8')).toEqual({
    uri: 'https://live.example.com/hall/index.m3u8',
    headers: { Authorization: `Basic ${btoa('viewer:p@ss')}` },
  });
});
