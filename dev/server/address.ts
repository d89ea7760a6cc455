// The preview finds its server by this offset, so several `npm run dev` can run side by side.
const SERVER_PORT_OFFSET = 1000;

export const DEV_SERVER_HOST = '127.0.0.1';

export function getDevServerPort(previewPort: number): number {
  return previewPort + SERVER_PORT_OFFSET;
}

export function getDevServerUrl(previewPort: number): string {
  return `http://${DEV_SERVER_HOST}:${getDevServerPort(previewPort)}`;
}
