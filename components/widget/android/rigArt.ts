// A reduced rig illustration as SVG markup, because a widget cannot render react-native-svg components.
// `npm run assets` rasterizes the same shapes for the iOS widget and the app icon.

const BLADE_COUNT = 7;
const FAN_CENTERS_Y = [27, 53, 79];

/** Returns a fan of radius 10 around the origin. `paint` is a colour or a gradient reference. */
export function createFanMarkup(paint: string): string {
  const blades = Array.from(
    { length: BLADE_COUNT },
    (_, index) =>
      `<path d="M1.1-2.5Q2.4-4.9 1-7.2Q.6-8 1.6-7.9Q3.1-7.6 4.2-6.8Q4.7-6.4 4.6-5.7Q4.2-3.2 1.9-1.9Z" transform="rotate(${(index * 360) / BLADE_COUNT})"/>`,
  );
  return `<circle r="10" fill="none" stroke="${paint}" stroke-width="1.5"/>
    <g fill="${paint}" opacity=".7">${blades.join('')}</g><circle r="1.9" fill="${paint}"/>`;
}

function repeatAtFans(markup: string): string {
  return FAN_CENTERS_Y.map((centerY) => `<g transform="translate(92 ${centerY})">${markup}</g>`).join('');
}

/** Returns the unlit parts, which are the same in every theme. */
export function createCaseMarkup(): string {
  return `<path d="M20 113h12m56 0h12" stroke="#252C3D" stroke-width="5" stroke-linecap="round"/>
    <rect x="8" y="6" width="104" height="106" rx="7" fill="#161B27" stroke="#3A435A"/>
    <rect x="13" y="11" width="94" height="84" rx="4" fill="#070910"/>
    <rect x="19" y="23" width="56" height="66" rx="2" fill="#10151F" stroke="#252C3D" stroke-width=".6"/>
    <g fill="#262E40">
      <rect x="20" y="14" width="56" height="5" rx="1.5"/>
      <rect x="21" y="27" width="8" height="28" rx="1.5"/>
      <rect x="16" y="63" width="61" height="14" rx="2.5"/>
    </g>
    <g fill="none" stroke="#414B64" stroke-width="1.5" stroke-linecap="round">
      <path d="M46 32q1-7 7-12m-3 14q3-8 8-14M64 78q0 9-4 16m8-16q0 9-4 16"/>
      <path d="M79 107l3-7m2 7l3-7m2 7l3-7m2 7l3-7m2 7l3-7M22 68h30"/>
    </g>
    <rect x="59" y="66" width="14" height="4" rx="1" fill="#C5CDDD"/>
    <rect x="40" y="38.5" width="7" height="7" rx="1.5" fill="none" stroke="#DDE5F5"/>`;
}

/** Returns the lit parts in one colour, so that iOS can tint them as a template image. */
export function createLightsMarkup(color: string): string {
  const halo = `<circle r="10" fill="none" stroke="${color}" stroke-width="4.5" opacity=".2"/>`;
  return `<defs><radialGradient id="glow">
      <stop offset="0" stop-color="${color}" stop-opacity=".3"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient></defs>
    <ellipse cx="60" cy="53" rx="47" ry="42" fill="url(#glow)"/>
    <ellipse cx="60" cy="115" rx="60" ry="5" fill="url(#glow)"/>
    <g fill="none" stroke="${color}" stroke-width="1.8" stroke-linecap="round">
      <circle cx="43.5" cy="42" r="9.5"/>
      <path d="M24 20h21m6 0h21M60 30v24m4-24v24m4-24v24m4-24v24M21 74h51M18 103.5h21"/>
    </g>
    ${repeatAtFans(halo + createFanMarkup(color))}`;
}

export function wrapArtMarkup(markup: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="120" height="120" viewBox="0 0 120 120">${markup}</svg>`;
}

export function createRigArtSvg(lightColor: string): string {
  return wrapArtMarkup(createCaseMarkup() + createLightsMarkup(lightColor));
}
