import { parseRtmpUrl } from './parseRtmpUrl';

it('parses an RTMPS URL with the default port', () => {
  expect(parseRtmpUrl('rtmps://a.rtmps.example/live2/abcd-1234')).toEqual({
    endpoint: { host: 'a.rtmps.example', port: 443, useTls: true },
    app: 'live2',
    tcUrl: 'rtmps://a.rtmps.example/live2',
    streamKey: 'abcd-1234',
  });
});

it('defaults to port 1935 for RTMP', () => {
  expect(parseRtmpUrl('rtmp://ingest.example/live/key').endpoint).toMatchObject({ port: 1935, useTls: false });
});

it('keeps a query in the app name', () => {
  expect(parseRtmpUrl('rtmps://b.example:443/live2?backup=1/key').app).toBe('live2?backup=1');
});

it.each(['', 'https://a.example/live/secret', 'rtmp://a.example/secret', 'rtmp://a.example:70000/live/secret'])(
  'rejects "%s" without repeating it',
  url => {
    expect(() => parseRtmpUrl(url)).toThrow(/^url must have the form \S+streamKey$/);
  },
);
