/* Takes away what a browser draws and a phone does not. */
input,
textarea {
  outline: none;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  background: #fff !important;
}

body {
  background: #3a3b3d;
}

#root {
  max-width: 430px;
  margin: 0 auto;
}

/* A browser would not scroll the page from a chart, which takes touches of its own. */
[style*='touch-action: none'] {
  touch-action: pan-y !important;
}
