import { escape } from 'es-toolkit';

/** Who runs this server, as plain text. */
export interface Operator {
  name: string;
  email: string;
}

/** The app's two palettes. A page loads nothing else: no script, font or picture. */
const STYLE = `
  :root { color-scheme: dark light; --canvas: #000; --text: #F6F6F2; --quiet: #C4C7CB; --accent: #CDF545; }
  @media (prefers-color-scheme: light) {
    :root { --canvas: #F4F4F2; --text: #131415; --quiet: #45484C; --accent: #446B08; }
  }
  body { max-width: 38rem; margin: 0 auto; padding: 32px 16px 48px; overflow-wrap: break-word;
    background: var(--canvas); color: var(--quiet); font: 1.0625rem/1.5 Barlow, system-ui, sans-serif; }
  header { color: var(--accent); font-size: 0.75rem; font-weight: 600; letter-spacing: 0.1em; text-transform: uppercase; }
  h1, h2, strong { color: var(--text); }
  h1 { margin: 4px 0 16px; font-size: min(2rem, 13vw); line-height: 1.2; letter-spacing: -0.02em; }
  h2 { margin: 32px 0 8px; font-size: min(1.375rem, 10vw); line-height: 1.3; }
  strong { font-weight: 600; }
  p, li { margin: 8px 0; }
  ul, ol { margin: 0; padding-left: 1.25em; }
  a, ::marker { color: var(--accent); }`;

/** `title` and `body` are HTML. */
export function page(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Chalkline</title>
<style>${STYLE}</style>
<header>Chalkline</header>
<main><h1>${title}</h1>${body}</main>
</html>`;
}

export function mailLink({ email }: Operator): string {
  return `<a href="mailto:${escape(email)}">${escape(email)}</a>`;
}
