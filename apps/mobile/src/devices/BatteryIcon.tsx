import { Icon } from '@/components/Icon';

import { isBatteryLow } from './device-status';

const FULL_SYMBOL_MIN_PCT = 75;

interface BatteryIconProps {
  batteryPct: number | null;
  size?: number;
}

export function BatteryIcon({ batteryPct, size }: BatteryIconProps) {
  if (batteryPct === null) {
    return <Icon name="batteryEmpty" color="secondaryText" size={size} />;
  }
  if (isBatteryLow(batteryPct)) {
    return <Icon name="batteryLow" color="destructive" size={size} />;
  }
  return (
    <Icon name={batteryPct >= FULL_SYMBOL_MIN_PCT ? 'batteryFull' : 'batteryHalf'} size={size} />
  );
}
