import { BatteryState, getPowerStateAsync } from 'expo-battery';

import type { Battery } from '../battery';

export const nativeBattery: Battery = {
  async getStatus() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      levelPercent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
      isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
    };
  },
};
