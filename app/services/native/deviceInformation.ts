import DeviceInfo from "react-native-device-info"
import { uses24HourClock } from "react-native-localize"

import type { DeviceInformation } from "app/services/AppServices"

export function getDeviceInformation(): DeviceInformation {
  return {
    appVersion: DeviceInfo.getVersion(),
    buildNumber: DeviceInfo.getBuildNumber(),
    deviceName: DeviceInfo.getDeviceNameSync(),
    deviceModel: DeviceInfo.getModel(),
    operatingSystem: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
    uses24HourClock: uses24HourClock(),
  }
}
