export interface KeepAwake {
  /** While enabled, the screen does not turn off by itself. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
