import { readFile } from 'node:fs/promises';
import { request, type IncomingMessage } from 'node:http';

/** Sends the first half of a video, and leaves the request open. */
export async function beginUpload(
  url: string,
  token: string,
  liftId: string,
  video: string,
  headers = {},
) {
  const form = new FormData();
  form.set('video', new Blob([await readFile(video)]), 'set.mp4');
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const half = Math.floor(body.length / 2);

  const upload = request(`${url}/lifts/${liftId}/video`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': encoded.headers.get('content-type') ?? '',
      'content-length': body.length,
      ...headers,
    },
  });
  const status = new Promise((resolve) => {
    upload.on('response', (response: IncomingMessage) => resolve(response.resume().statusCode));
    upload.on('error', () => resolve('no answer'));
  });
  upload.write(body.subarray(0, half));

  return { status, finish: () => upload.end(body.subarray(half)), cut: () => upload.destroy() };
}
