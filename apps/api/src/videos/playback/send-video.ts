import type { Response } from 'express';

/** Answers a Range request with a 206. */
export function sendVideo(response: Response, path: string): void {
  // The media folder may lie under a hidden one, which Express would otherwise refuse to read.
  response.sendFile(path, { dotfiles: 'allow', headers: { 'content-type': 'video/mp4' } });
}
