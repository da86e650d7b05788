import { test as baseTest, expect } from '@playwright/test';

/** What libraries write to `console.error` although nothing has failed. */
const IGNORED_CONSOLE_ERRORS = [
  // react-native-web's TouchableWithoutFeedback, which is react-native-modal's backdrop.
  /^Accessing element\.ref was removed in React 19/,
  // LiteRT's start-up log, which Emscripten writes to standard error.
  /^INFO: (\[\w+\.cc:\d+\]|Created TensorFlow Lite)/,
  /^WARNING: \[npu_registry\.cc/,
];

function isLocalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'blob:' || protocol === 'data:' || hostname === '127.0.0.1';
}

/** Fails on a console error, an uncaught exception, or a request that leaves this machine. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const violations: string[] = [];
    const checkUrl = (url: string) => {
      if (!isLocalUrl(url)) {
        violations.push(`Request to ${url}`);
      }
    };
    context.on('request', request => checkUrl(request.url()));
    context.on('page', page => page.on('websocket', socket => checkUrl(socket.url())));
    context.on('weberror', error =>
      violations.push(`Uncaught ${error.error().stack || error.error().message}`),
    );
    context.on('console', message => {
      const text = message.text();
      if (
        message.type() === 'error' &&
        !IGNORED_CONSOLE_ERRORS.some(pattern => pattern.test(text))
      ) {
        violations.push(`Console error: ${text}`);
      }
    });
    await runTest(context);
    expect(violations).toEqual([]);
  },
});

export { expect };
