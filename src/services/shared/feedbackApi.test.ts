import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFeedbackApi } from './feedbackApi';

const REQUEST = { id: '00000000-0000-4000-8000-000000000001', message: 'Héllo 👋', includeLogs: false };
const { deviceInfo } = createFakeServices();

function sendRequest(options = {}, response = new Response('{}', { status: 202 })) {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  const api = createFeedbackApi({ serverUrl: 'https://feedback.example.com/', deviceInfo, ...options });
  const result = api.send(REQUEST, new AbortController().signal);
  return { result, getRequest: () => fetchSpy.mock.lastCall?.[0] as Request };
}

afterEach(() => jest.restoreAllMocks());

test('posts JSON with the app version and device model in User-Agent', async () => {
  const { result, getRequest } = sendRequest();

  expect(await result).toBe(202);
  expect(getRequest()).toMatchObject({ method: 'POST', url: 'https://feedback.example.com/feedback' });
  expect(getRequest().headers.get('User-Agent')).toBe('Quietline/1.0.0 (iPhone 16; iOS 26.2; build 1)');
  expect(await getRequest().json()).toEqual(REQUEST);
});

test('sends a device model that is not ASCII', async () => {
  const { result, getRequest } = sendRequest({ deviceInfo: { ...deviceInfo, deviceModel: 'iPhone Xʀ' } });

  await result;

  expect(getRequest().headers.get('User-Agent')).toContain('iPhone X?');
});

test.each([200, 400, 502])('resolves with status %d when the body is not JSON', async status => {
  expect(await sendRequest({}, new Response('<html>', { status })).result).toBe(status);
});

test.each(['http://feedback.example.com', 'http://localhost:3000', ''])(
  'refuses the address "%s" without sending anything',
  async serverUrl => {
    const { result, getRequest } = sendRequest({ serverUrl });

    await expect(result).rejects.toThrow('serverUrl must start with https://');
    expect(getRequest()).toBeUndefined();
  },
);

test('accepts http when allowsHttp is set', async () => {
  expect(await sendRequest({ serverUrl: 'http://localhost:3000', allowsHttp: true }).result).toBe(202);
});
