export interface PushTokenSource {
  /** The hexadecimal APNs device token, or null on a platform without push. */
  getToken(): Promise<string | null>;
}
