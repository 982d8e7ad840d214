// SVG illustrations that stand in for photos. `variant` changes the sky and moves the objects.
const SKY_GRADIENTS = [
  ['#6ec3f4', '#e3f6ff'],
  ['#f6a57a', '#ffe9c2'],
  ['#8fb4f0', '#f3e6ff'],
  ['#7d6bc4', '#ffb88c'],
] as const;
const ACCENT_COLORS = ['#ef476f', '#ffd166', '#118ab2', '#f78c6b', '#9b5de5'];

const getAccentColor = (index: number) => ACCENT_COLORS[index % ACCENT_COLORS.length];
const repeatShape = (count: number, drawShape: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');
const translateShape = (x: number, y: number, shape: string) =>
  `<g transform="translate(${x} ${y})">${shape}</g>`;
const drawHill = (y: number, amplitude: number, color: string) =>
  `<path d="M0 ${y} Q100 ${y - amplitude} 200 ${y} T400 ${y} V300 H0Z" fill="${color}"/>`;

function drawScene(variant: number, foreground: string): string {
  const [topColor, bottomColor] = SKY_GRADIENTS[variant % SKY_GRADIENTS.length]!;
  const cloud =
    '<path d="M0 0a14 14 0 0 1 12-20a20 20 0 0 1 38-2a12 12 0 0 1 8 22z" fill="#fff" opacity=".85"/>';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 400 300">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset=".7" stop-color="${bottomColor}"/></linearGradient>
    <rect width="400" height="300" fill="url(#sky)"/>
    <circle cx="${300 - ((variant * 70) % 220)}" cy="${variant % 2 ? 140 : 62}" r="28" fill="#fff3b0"/>
    ${translateShape(70 + ((variant * 115) % 220), 78, cloud)}${foreground}</svg>`;
}

export function drawBeach(variant: number): string {
  const boat = `<path d="M-28 0h56l-10 13h-36z" fill="#7a4a2b"/><path d="M-2-3v-52l-24 52z" fill="#fff"/>
    <path d="M2-3v-40l22 40z" fill="${getAccentColor(variant)}"/>`;
  const parasol = `<path d="M0 0v-62" stroke="#7a4a2b" stroke-width="3"/>
    <path d="M-44-56a44 32 0 0 1 88 0z" fill="${getAccentColor(variant + 3)}"/><path d="M-15-56a15 32 0 0 1 30 0z" fill="#fff"/>`;
  return drawScene(
    variant,
    drawHill(165, 0, '#2a9fd6') +
      translateShape(110 + ((variant * 55) % 190), 172, boat) +
      drawHill(205, 8, '#6fd0e8') +
      drawHill(232, -14, '#f7e1ae') +
      translateShape(280 - ((variant * 65) % 170), 282, parasol),
  );
}

export function drawForest(variant: number): string {
  const drawTree = (index: number) =>
    translateShape(
      30 + ((index * 67 + variant * 41) % 350),
      205 + index * 11,
      `<rect x="-4" y="-14" width="8" height="16" fill="#6b4226"/>
       <path d="M0-92l22 40h-10l18 40h-60l18-40h-10z" fill="${index % 2 ? '#1b7a55' : '#14593f'}"/>`,
    );
  return drawScene(
    variant,
    drawHill(175, 50, '#a4d4a0') + drawHill(215, -34, '#6bb678') + repeatShape(7, drawTree),
  );
}

export function drawGarden(variant: number): string {
  function drawFlower(index: number): string {
    const color = getAccentColor(index + variant);
    const petals = repeatShape(
      6,
      (petalIndex) => `<circle cy="-14" r="9" fill="${color}" transform="rotate(${petalIndex * 60})"/>`,
    );
    const stem =
      '<path d="M0 0v160" stroke="#2d7a46" stroke-width="4"/><path d="M0 60q4-26 26-24q-2 24-26 24" fill="#2d7a46"/>';
    return translateShape(
      50 + index * 60,
      140 + ((index * 37 + variant * 23) % 70),
      `${stem}${petals}<circle r="8" fill="#fff8e1"/>`,
    );
  }
  return drawScene(
    variant,
    drawHill(215, 26, '#9bd18b') + repeatShape(6, drawFlower) + drawHill(280, 8, '#7a5236'),
  );
}

export function drawParty(variant: number): string {
  const drawFlag = (index: number) =>
    translateShape(index * 40, 0, `<path d="M0 0h40l-20 34z" fill="${getAccentColor(index)}"/>`);
  const drawBalloon = (index: number) =>
    translateShape(
      70 + index * 65,
      100 + ((index * 29 + variant * 17) % 50),
      `<path d="M0 28q-8 60 0 130" stroke="#fff" fill="none"/><ellipse rx="23" ry="29" fill="${getAccentColor(index + variant)}"/>`,
    );
  const cake = `<rect x="-56" width="112" height="50" rx="8" fill="#c9784b"/><rect x="-56" width="112" height="18" rx="8" fill="#fff"/>
    ${repeatShape(4, (index) => `<path d="M${index * 24 - 36} 0v-18" stroke="#ef476f" stroke-width="5"/><circle cx="${index * 24 - 36}" cy="-23" r="4" fill="#ffb703"/>`)}`;
  return drawScene(
    variant,
    repeatShape(10, drawFlag) +
      repeatShape(5, drawBalloon) +
      drawHill(250, 0, '#7cc47f') +
      translateShape(200, 222, cake),
  );
}
