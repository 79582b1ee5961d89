export interface System {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  /** The current IANA time zone. */
  getTimeZone(): string;
  /** A cryptographically random version 4 UUID. */
  createUuid(): string;
  /** Sends an unexpected, non-fatal error to the crash reporter. */
  reportError(error: unknown): void;
}
