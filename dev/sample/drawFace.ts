const SKIN_COLORS = {
  light: { base: '#FBD9BF', shadow: '#EBB99A' },
  rosy: { base: '#F4C4A6', shadow: '#DFA384' },
  olive: { base: '#DDAA7C', shadow: '#C28C5E' },
  brown: { base: '#B87D52', shadow: '#99633D' },
};

const HAIR_COLORS = {
  black: '#2B2327',
  brown: '#6B4430',
  blond: '#E2B55F',
  red: '#C4572C',
  grey: '#B4B7BF',
};

const LINE_COLOR = '#3A2A2A';
const SIDE_FRINGE = 'M70 122Q60 46 128 44Q196 46 186 122Q176 100 156 78Q122 102 78 102Z';
const CENTER_FRINGE = 'M70 124Q62 46 128 46Q194 46 186 124Q170 88 128 74Q86 88 70 124Z';
const CURL_CENTERS = [
  [76, 96],
  [82, 72],
  [102, 56],
  [128, 50],
  [154, 56],
  [174, 72],
  [180, 96],
  [112, 70],
  [144, 70],
];

/** SVG shapes drawn behind and in front of the head. */
const HAIRSTYLES = {
  short: {
    back: '',
    front: '<path d="M72 120Q58 52 112 46Q150 34 170 56Q194 70 184 120L174 90Q128 94 92 78Q78 92 72 120Z"/>',
  },
  cropped: {
    back: '',
    front: '<path d="M72 116Q68 50 128 50Q188 50 184 116Q178 90 166 80H90Q78 90 72 116Z"/>',
  },
  bald: {
    back: '',
    front: '<path d="M70 122Q66 96 82 82Q80 104 76 122ZM186 122Q190 96 174 82Q176 104 180 122Z"/>',
  },
  curly: { back: '', front: CURL_CENTERS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="18"/>`).join('') },
  bob: {
    back: '<path d="M56 172Q46 42 128 40Q210 42 200 172Q128 196 56 172Z"/>',
    front: `<path d="${SIDE_FRINGE}"/>`,
  },
  long: { back: '<path d="M50 224Q46 42 128 40Q210 42 206 224Z"/>', front: `<path d="${CENTER_FRINGE}"/>` },
  bun: { back: '<circle cx="128" cy="40" r="24"/>', front: `<path d="${CENTER_FRINGE}"/>` },
  ponytail: {
    back: '<path d="M168 58Q222 56 216 128Q214 170 190 186Q194 130 176 104Z"/>',
    front: `<path d="${SIDE_FRINGE}"/>`,
  },
};

const BEARD =
  '<path d="M73 128Q72 194 128 196Q184 194 183 128Q174 152 154 146Q128 136 102 146Q82 152 73 128Z"/>';
const GLASSES = `<g fill="none" stroke="${LINE_COLOR}" stroke-width="3.5">
  <circle cx="105" cy="121" r="16"/><circle cx="151" cy="121" r="16"/><path d="M121 119H135M89 118L75 114M167 118L181 114"/>
</g>`;

export interface Face {
  skin: keyof typeof SKIN_COLORS;
  hairstyle: keyof typeof HAIRSTYLES;
  hair: keyof typeof HAIR_COLORS;
  /** A hex colour. The background is a tint of it. */
  shirt: string;
  hasBeard?: boolean;
  hasGlasses?: boolean;
}

/** Returns a square SVG portrait of a smiling person. */
export function drawFace(face: Face): string {
  const skin = SKIN_COLORS[face.skin];
  const hairColor = HAIR_COLORS[face.hair];
  const { back, front } = HAIRSTYLES[face.hairstyle];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="448" height="448" viewBox="12 12 232 232">
    <rect width="256" height="256" fill="#FFFFFF"/>
    <rect width="256" height="256" fill="${face.shirt}" opacity="0.22"/>
    <g fill="${hairColor}">${back}</g>
    <path d="M36 256Q38 200 104 194H152Q218 200 220 256Z" fill="${face.shirt}"/>
    <path d="M106 170V196Q128 220 150 196V170Z" fill="${skin.shadow}"/>
    <g fill="${skin.base}">
      <circle cx="73" cy="128" r="11"/><circle cx="183" cy="128" r="11"/>
      <rect x="73" y="56" width="110" height="130" rx="55"/>
    </g>
    <g fill="#F0776C" opacity="0.3"><circle cx="95" cy="143" r="10"/><circle cx="161" cy="143" r="10"/></g>
    <g fill="${hairColor}">${front}${face.hasBeard ? BEARD : ''}</g>
    <g fill="${LINE_COLOR}"><ellipse cx="106" cy="121" rx="5" ry="6"/><ellipse cx="150" cy="121" rx="5" ry="6"/></g>
    <g fill="#FFFFFF"><circle cx="108" cy="119" r="1.6"/><circle cx="152" cy="119" r="1.6"/></g>
    <g fill="none" stroke-width="3.5" stroke-linecap="round">
      <path d="M97 107Q106 101 115 106M141 106Q150 101 159 107" stroke="${hairColor}"/>
      <path d="M122 138Q128 143 134 138" stroke="${skin.shadow}"/>
    </g>
    <path d="M109 152H147Q144 170 128 170Q112 170 109 152Z" fill="#8E3B3B"/>
    <path d="M112 153H144Q143 160 128 160Q113 160 112 153Z" fill="#FFFFFF"/>
    ${face.hasGlasses ? GLASSES : ''}
  </svg>`;
}
