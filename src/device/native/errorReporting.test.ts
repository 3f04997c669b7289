import * as Sentry from '@sentry/react-native';
import { createSentryErrorReporter } from './errorReporting';

const MESSAGE_TEXT = 'Meet behind the clubhouse';
const EMAIL = 'rafa@example.com';
const TOKEN = 'Zk3v9QxT_b7LmW2pYc8RnA4sHd6JfE1u';
const STREAM_KEY = 'abcd-efgh-ijkl-mnop-qrst';

// The real SDK runs; only its transport is replaced, so the assertions see exactly what would leave the phone.
const mockSentEnvelopes = [];
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async envelope => mockSentEnvelopes.push(envelope),
    flush: async () => true,
  });
  return { ...sdk, init: options => sdk.init({ ...options, transport, enableNative: false }) };
});

const createReporter = () => createSentryErrorReporter('https://key@sentry.invalid/1');

async function readSentData() {
  await Sentry.flush();
  return JSON.stringify(mockSentEnvelopes);
}

beforeEach(() => {
  jest.replaceProperty(globalThis, '__DEV__', false);
});

afterEach(async () => {
  await Sentry.close();
  Sentry.getCurrentScope().setClient(undefined);
  mockSentEnvelopes.length = 0;
});

it('sends nothing without a DSN', async () => {
  createSentryErrorReporter(undefined).captureError(new Error('Failure'));

  expect(Sentry.getClient()).toBeUndefined();
  expect(await readSentData()).toBe('[]');
});

it('sends the message and stack trace of an engine error', async () => {
  createReporter().captureError(new TypeError("Cannot read property 'homeScore' of undefined"));

  const sentData = await readSentData();
  expect(sentData).toContain("Cannot read property 'homeScore' of undefined");
  expect(sentData).toContain('"function":"Object.<anonymous>"');
});

it.each([
  ['an error message', () => new Error(`Could not send ${MESSAGE_TEXT}`)],
  ['the cause of an error', () => new Error('Failure', { cause: new SyntaxError(MESSAGE_TEXT) })],
  ['a rejected action', () => ({ type: 'chat/send/rejected', meta: { text: MESSAGE_TEXT } })],
  ['a thrown string', () => MESSAGE_TEXT],
  ['a value that Hermes quotes', () => new TypeError(`Cannot create property 'id' on string '${MESSAGE_TEXT}'`)],
  ['a message line that resembles a stack frame', () => new Error(`Could not send:\nat ${MESSAGE_TEXT} (north gate)`)],
])('leaves out message text in %s', async (_source, createError) => {
  createReporter().captureError(createError());

  const sentData = await readSentData();
  expect(sentData).toContain('"exception"');
  expect(sentData).not.toContain(MESSAGE_TEXT);
});

it('leaves out message text in console and touch breadcrumbs', async () => {
  const reporter = createReporter();
  Sentry.addBreadcrumb({ category: 'console', message: MESSAGE_TEXT, data: { arguments: [MESSAGE_TEXT] } });
  Sentry.addBreadcrumb({ category: 'touch', message: `Touch event within element: ${MESSAGE_TEXT}` });

  reporter.captureError(new Error('Failure'));

  const sentData = await readSentData();
  expect(sentData).toContain('"exception"');
  expect(sentData).not.toContain(MESSAGE_TEXT);
});

it.each([
  ['an email address', EMAIL],
  ['a token', TOKEN],
  ['a stream key', STREAM_KEY],
])('leaves out %s in an engine error', async (_kind, secret) => {
  createReporter().captureError(new TypeError(`Cannot read property '${secret}' of undefined`));

  const sentData = await readSentData();
  expect(sentData).toContain('"type":"TypeError"');
  expect(sentData).not.toContain(secret);
});

it('reduces a request breadcrumb to its method, route and status', async () => {
  const reporter = createReporter();
  const url = `https://api.example.com/team-invites/${TOKEN}/accept?email=${EMAIL}`;
  Sentry.addBreadcrumb({ type: 'http', data: { method: 'POST', url, status_code: 500, body: MESSAGE_TEXT } });

  reporter.captureError(new Error('Failure'));

  expect(await readSentData()).toContain('"data":{"method":"POST","status_code":500,"url":"/team-invites/:id/accept"}');
});
