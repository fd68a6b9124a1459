/** A plate seen side-on with one chalk line through it. The app's icons are drawn from this too. */
export function markSvg(plateColour: string, chalkColour: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <g fill="${plateColour}">
    <path d="M42.5 10.71A40 40 0 0 0 42.5 89.29V81.11A32 32 0 0 1 42.5 18.89Z"/>
    <path d="M57.5 10.71A40 40 0 0 1 57.5 89.29V81.11A32 32 0 0 0 57.5 18.89Z"/>
    <path d="M42.5 21.99A29 29 0 0 0 42.5 78.01V58.05A11 11 0 0 1 42.5 41.95Z"/>
    <path d="M57.5 21.99A29 29 0 0 1 57.5 78.01V58.05A11 11 0 0 0 57.5 41.95Z"/>
  </g>
  <rect x="46.5" width="7" height="100" rx="3.5" fill="${chalkColour}"/>
</svg>`;
}
