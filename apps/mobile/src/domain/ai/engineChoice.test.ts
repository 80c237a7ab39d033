import { chooseEngine } from './engineChoice';

const CLOUD_READY = {
  requestedEngine: 'cloud',
  isCloudAllowed: true,
  isSignedIn: true,
  isOnline: true,
  isPrivate: false,
  hasDeviceModel: false,
};

test.each([
  [{}, 'cloud'],
  [{ hasDeviceModel: true }, 'cloud'],
  [{ isOnline: false, hasDeviceModel: true }, 'offline'],
  [{ requestedEngine: 'device', hasDeviceModel: true }, 'device'],
  [{ requestedEngine: 'device' }, 'offerCloud'],
  [{ isCloudAllowed: false }, 'cloudNotAllowed'],
  [{ isCloudAllowed: false, hasDeviceModel: true }, 'device'],
  [{ isSignedIn: false }, 'signedOut'],
  [{ isPrivate: true }, 'privateNote'],
  [{ isPrivate: true, hasDeviceModel: true }, 'device'],
])('with %j chooses %s', (conditions, expectedChoice) => {
  expect(chooseEngine({ ...CLOUD_READY, ...conditions })).toBe(expectedChoice);
});
