export interface BatteryStatus {
  /** Null when the phone does not report a level. */
  levelPercent: number | null;
  isCharging: boolean;
}

export interface Battery {
  getStatus(): Promise<BatteryStatus>;
}
