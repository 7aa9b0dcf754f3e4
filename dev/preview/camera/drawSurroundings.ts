import type {LensType} from '../../../src/domain/camera/types';
import type {CameraScene} from '../../fakes/fakeCamera';

const SCENE_SIZE = 1200;
/** The clock on the tower, which every rear lens is centred on. */
const CENTER = {x: 600, y: 470};
const MAGNIFICATIONS: Record<LensType, number> = {
  ultrawide: 0.5,
  wide: 1,
  telephoto: 3,
};

const HOUSES = [
  {x: -10, top: 600, color: '#E8B04B'},
  {x: 170, top: 540, color: '#D9735B'},
  {x: 350, top: 590, color: '#6FA8A0'},
  {x: 670, top: 570, color: '#7C93C9'},
  {x: 850, top: 620, color: '#E9C9A5'},
  {x: 1030, top: 550, color: '#C9666F'},
];

function drawHouse({x, top, color}: (typeof HOUSES)[number]): string {
  const windows = [0, 1, 2].flatMap(row =>
    [0, 1, 2].map(
      column =>
        `<rect x="${x + 22 + column * 50}" y="${top + 28 + row * 66}" width="34" height="44" rx="4" fill="#2F4260" stroke="#FFF8EC" stroke-width="4"/>`,
    ),
  );
  return `<path d="M${x - 4} ${top}l30-52h128l30 52z" fill="#56495A"/>
    <rect x="${x}" y="${top}" width="180" height="${900 - top}" fill="${color}"/>
    ${windows.join('')}
    <path d="M${x + 68} 900v-40a22 22 0 0 1 44 0v40z" fill="#56495A"/>`;
}

function drawTree(x: number): string {
  return `<rect x="${x - 8}" y="880" width="16" height="120" fill="#6B4F3A"/>
    <circle cx="${x}" cy="830" r="74" fill="#4C9A62"/>
    <circle cx="${x - 44}" cy="872" r="48" fill="#3F8655"/>
    <circle cx="${x + 46}" cy="868" r="52" fill="#5CAD70"/>`;
}

const CLOCK_TICKS = Array.from(
  {length: 12},
  (_, hour) => `<path d="M0-38v7" transform="rotate(${hour * 30})"/>`,
);

const STREET = `<linearGradient id="skyGradient" x2="0" y2="1">
    <stop stop-color="#5FA8F0"/><stop offset="0.7" stop-color="#D5ECFB"/>
  </linearGradient>
  <rect y="-200" width="1200" height="1400" fill="url(#skyGradient)"/>
  <circle cx="960" cy="150" r="62" fill="#FFF2C2"/>
  <path d="M140 250h230M210 210h90M740 330h170M790 300h60" stroke="#FFFFFF" stroke-width="56" stroke-linecap="round" opacity="0.9"/>
  ${HOUSES.map(drawHouse).join('')}
  <path d="M520 400l80-170 80 170z" fill="#3E6B66"/>
  <rect x="530" y="400" width="140" height="500" fill="#EAD9BE"/>
  <path d="M522 402h156M526 540h148" stroke="#C4AC88" stroke-width="10"/>
  <path d="M580 670v-60a20 20 0 0 1 40 0v60zM568 900v-80a32 32 0 0 1 64 0v80z" fill="#56495A"/>
  <g transform="translate(${CENTER.x} ${CENTER.y})" stroke="#2B3140" stroke-width="2.5" stroke-linecap="round">
    <circle r="46" fill="#FFFDF6" stroke-width="5"/>${CLOCK_TICKS.join('')}
    <path d="M-17-11L0 0l21-14" fill="none" stroke-width="4"/>
  </g>
  <rect y="900" width="1200" height="300" fill="#C9C1B6"/>
  ${[150, 1050].map(drawTree).join('')}`;

const PORTRAIT = `<rect width="1200" height="1200" fill="#E9D8C0"/>
  <rect x="70" y="150" width="300" height="460" rx="16" fill="#BFE0F7" stroke="#FFFFFF" stroke-width="20"/>
  <path d="M220 150v460M70 380h300" stroke="#FFFFFF" stroke-width="14"/>
  <path d="M980 0v200" stroke="#56495A" stroke-width="8"/>
  <path d="M900 280a80 80 0 0 1 160 0z" fill="#D9735B"/>
  <path d="M230 1200c0-250 150-350 370-350s370 100 370 350z" fill="#2F6FD0"/>
  <path d="M520 740h160v120a80 70 0 0 1-160 0z" fill="#B9794F"/>
  <circle cx="600" cy="490" r="235" fill="#35262A"/>
  <ellipse cx="600" cy="570" rx="185" ry="220" fill="#CF9066"/>
  <path d="M405 520c10-190 150-220 240-200 100 20 150 100 150 200-60-20-110-60-140-110-60 60-160 100-250 110z" fill="#35262A"/>
  <path d="M530 570v14M670 570v14" stroke="#35262A" stroke-width="28" stroke-linecap="round"/>
  <path d="M545 685q55 48 110 0M600 610l-12 36h20" fill="none" stroke="#7A4530" stroke-width="12" stroke-linecap="round" stroke-linejoin="round"/>`;

function getViewBox({device, zoom}: CameraScene): number[] {
  if (device.position === 'front') {
    return [0, 0, SCENE_SIZE, SCENE_SIZE];
  }
  const lensType = device.lensTypes.length > 1 ? 'wide' : device.lensTypes[0];
  const magnification = (MAGNIFICATIONS[lensType] * zoom) / device.neutralZoom;
  const size = (SCENE_SIZE * MAGNIFICATIONS.ultrawide) / magnification;
  return [CENTER.x - size / 2, CENTER.y - size * 0.42, size, size];
}

/** Returns what the lens of `scene` sees, as an SVG data URI. */
export function drawSurroundings(scene: CameraScene): string {
  const viewBox = getViewBox(scene);
  const blurRadius = scene.isBlurred ? viewBox[2] / 70 : 0;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE_SIZE}" height="${SCENE_SIZE}" viewBox="${viewBox.join(' ')}">
    <filter id="blur"><feGaussianBlur stdDeviation="${blurRadius}"/></filter>
    <g ${scene.isBlurred ? 'filter="url(#blur)"' : ''}>${scene.device.position === 'front' ? PORTRAIT : STREET}</g>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
