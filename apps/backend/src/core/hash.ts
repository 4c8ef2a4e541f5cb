import { createHmac } from 'node:crypto';

/** For values that are few enough to be guessed from a plain hash, such as codes and addresses. */
export function keyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
