import { PixelRatio } from 'react-native';
import { getBuildNumber, getModel, getSystemVersion, getVersion } from 'react-native-device-info';
import type { DeviceInfo } from '../DeviceInfo';

export const deviceInfo: DeviceInfo = {
  appVersion: getVersion(),
  buildNumber: getBuildNumber(),
  deviceModel: getModel(),
  systemVersion: getSystemVersion(),
  getFontScale: () => PixelRatio.getFontScale(),
};
