export interface KeepAwake {
  /** While any `tag` is enabled, the screen does not turn off by itself. */
  setEnabled(isEnabled: boolean, tag: string): Promise<void>;
}
