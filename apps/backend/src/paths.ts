import { fileURLToPath } from 'node:url';

/** A folder that ships with the server. It lies beside `src` in a checkout, and beside `server` in a release. */
export function shippedFolder(name: string): string {
  return fileURLToPath(new URL(`../${name}`, import.meta.url));
}
