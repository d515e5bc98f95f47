import {deleteApp, getApp} from 'firebase/app';
import {connectFromPhone} from '../../src/services/firebase/phone';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async () => null,
    setItem: async () => {},
    removeItem: async () => {},
  }),
}));

const NodeURL = URL;

/** React Native's `URL` takes any text, where the standard one would throw. */
function phoneURL(text: string) {
  return NodeURL.canParse(text)
    ? new NodeURL(text)
    : {origin: '', pathname: '/'};
}

afterEach(() => {
  jest.restoreAllMocks();
  return deleteApp(getApp());
});

test("a phone calls a function at its project's address", async () => {
  jest.spyOn(global, 'URL').mockImplementation(phoneURL);
  const fetch = jest
    .spyOn(global, 'fetch')
    .mockResolvedValue(Response.json({result: null}));
  const cloud = connectFromPhone({projectId: 'demo-home', apiKey: 'key'});

  await cloud.deleteHousehold('home');

  expect(fetch.mock.calls[0][0]).toBe(
    'https://us-central1-demo-home.cloudfunctions.net/deleteHousehold',
  );
});
