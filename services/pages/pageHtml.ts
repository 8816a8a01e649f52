import type { PageName } from './pageConnection';

/**
 * Returns the HTML that loads the script of `pageName`. Frames that show book content inherit the policy:
 * only a script with `nonce` runs, and no directive allows a network origin.
 */
export function createPageHtml(pageName: PageName, nonce: string): string {
  const policy = [
    "default-src 'none'",
    `script-src 'nonce-${nonce}'`,
    "connect-src 'self' file:",
    "style-src 'unsafe-inline' blob:",
    'img-src blob: data:',
    'font-src blob: data:',
    'media-src blob: data:',
    'frame-src blob:',
    'worker-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
<title>Leafkeep</title>
</head>
<body><script nonce="${nonce}" src="${pageName}.js"></script></body>
</html>`;
}
