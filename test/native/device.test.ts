import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import Share from 'react-native-share';
import { createPhoneBackgroundJob } from '../../src/services/native/backgroundJob';
import { createPhonePermissions } from '../../src/services/native/permissions';
import { createPhoneShareSheet } from '../../src/services/native/shareSheet';
import { waitForForeground } from '../../src/services/native/waitForForeground';

jest.mock('react-native', () => ({ Platform: {}, AppState: { addEventListener: jest.fn() } }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('permissions', () => {
  test.each([
    ['ios', 'camera', 'ios.permission.CAMERA'],
    ['ios', 'microphone', 'ios.permission.MICROPHONE'],
    ['android', 'camera', 'android.permission.CAMERA'],
    ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ])('on %s, requests %s as %s', async (platform, name, systemName) => {
    Platform.OS = platform;

    expect(await createPhonePermissions().requestPermission(name)).toBe(true);
    expect(request).toHaveBeenCalledWith(systemName);
  });

  test.each(['denied', 'blocked', 'unavailable'])('treats %s as no access', async status => {
    request.mockResolvedValueOnce(status);

    expect(await createPhonePermissions().requestPermission('camera')).toBe(false);
  });

  test('hasPermission does not prompt', async () => {
    check.mockResolvedValueOnce('denied');

    expect(await createPhonePermissions().hasPermission('camera')).toBe(false);
    expect(request).not.toHaveBeenCalled();
  });
});

test('the share sheet gets a URI and a type, and accepts a dismissal', async () => {
  await createPhoneShareSheet().shareMedia({ path: '/tmp/a b.jpg', mediaType: 'photo' });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///tmp/a%20b.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

describe('background job', () => {
  const engine = { startBackgroundJob: jest.fn(), stopBackgroundJob: jest.fn() };

  test('keeps the screen and the process awake', () => {
    createPhoneBackgroundJob(engine).startBackgroundJob('Exporting');

    expect(activateKeepAwake).toHaveBeenCalled();
    expect(engine.startBackgroundJob).toHaveBeenCalledWith('Exporting');
  });

  test('releases both', () => {
    createPhoneBackgroundJob(engine).stopBackgroundJob();

    expect(deactivateKeepAwake).toHaveBeenCalled();
    expect(engine.stopBackgroundJob).toHaveBeenCalled();
  });
});

describe('waitForForeground', () => {
  test('resolves at once in the foreground', async () => {
    AppState.currentState = 'active';

    await waitForForeground();

    expect(AppState.addEventListener).not.toHaveBeenCalled();
  });

  test('waits past the inactive state, and then unsubscribes', async () => {
    const remove = jest.fn();
    AppState.currentState = 'background';
    AppState.addEventListener.mockReturnValue({ remove });
    const waiting = waitForForeground();
    const [, emitChange] = AppState.addEventListener.mock.calls[0];

    emitChange('inactive');
    expect(remove).not.toHaveBeenCalled();
    emitChange('active');
    await waiting;
    expect(remove).toHaveBeenCalled();
  });
});
