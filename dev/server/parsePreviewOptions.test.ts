import { parsePreviewOptions } from './parsePreviewOptions';

test('the preview is offline and on port 8081 by default', () => {
  expect(parsePreviewOptions([])).toEqual({ port: 8081, isLive: false });
});

test('reads --live and --port', () => {
  expect(parsePreviewOptions(['--live', '--port', '9000'])).toEqual({ port: 9000, isLive: true });
});

test.each(['abc', '80', '65536', '8081.5'])('rejects the port %s', (port) => {
  expect(() => parsePreviewOptions(['--port', port])).toThrow(
    `--port must be 0 or an integer from 1024 to 65535, but is "${port}"`,
  );
});
