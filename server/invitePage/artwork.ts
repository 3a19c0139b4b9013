const CRESCENT_PATH = 'M-2-32A32 32 0 1 0 31 9 26 26 0 0 1-2-32Z';

const STARS = [
  [22, 168, 0.8],
  [48, 34, 1],
  [74, 212, 1.3],
  [96, 96, 0.9],
  [128, 182, 0.8],
  [152, 48, 1.3],
  [176, 140, 1],
  [204, 226, 0.8],
  [232, 76, 0.9],
  [246, 158, 1.2],
  [306, 40, 1],
  [338, 132, 1.3],
  [356, 236, 0.9],
  [372, 184, 0.8],
];

/** The crescent over the dusk horizon. It is anchored at the bottom, so small screens crop the sky. */
export const HORIZON_SVG = `
<svg viewBox="0 0 390 400" preserveAspectRatio="xMidYMax slice" aria-hidden="true">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#0C0A09"/>
    <stop offset=".55" stop-color="#2A1526"/>
    <stop offset=".78" stop-color="#8A3510"/>
    <stop offset=".92" stop-color="#FB923C"/>
  </linearGradient>
  <path d="M0 0H390V380H0Z" fill="url(#sky)"/>
  <g fill="#FAFAF9" opacity=".6">
    ${STARS.map(([x, y, radius]) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`).join('')}
  </g>
  <path d="${CRESCENT_PATH}" transform="translate(284 238)" fill="#FFEDD5"/>
  <path d="M0 330Q55 300 115 328T245 332T390 314V390H0Z" fill="#5C230F"/>
  <path d="M0 352Q80 376 170 352T390 356V396H0Z" fill="#2B140C"/>
  <path d="M0 382Q80 364 180 382T390 386V401H0Z" fill="#0C0A09"/>
</svg>`;

export const FAVICON_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-36 -36 72 72">
    <path d="${CRESCENT_PATH}" fill="#FB923C"/>
  </svg>`,
)}`;
