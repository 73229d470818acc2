/** Each request prompts the user if the system allows it, and returns whether access is granted. */
export interface Permissions {
  requestMicrophone(): Promise<boolean>;
  requestBackgroundCapture(): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
