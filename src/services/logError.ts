/** Reports a handled failure in the device log. Nothing is sent anywhere. */
export function logError(error: unknown): void {
  console.warn(error);
}
