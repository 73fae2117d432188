import type {PhotoDetails} from '@/entities/photo/model/photo';

export interface SampleScene extends PhotoDetails {
  svg: string;
}

const WHOLE_CAR = '0 0 800 600';
const REAR_DOOR = '180 270 200 150';
const FRONT_WHEEL = '470 300 240 180';
const MORNING_SKY = '#9DB8D6';
const EVENING_SKY = '#E3B98F';

function drawWheel(centerX: number): string {
  const spokes = [0, 72, 144, 216, 288].map(
    angle =>
      `<path d="M-6 0L-4-34H4L6 0Z" fill="#D5D9DF" transform="rotate(${angle})"/>`,
  );
  return `<g transform="translate(${centerX} 410)">
    <path d="M-62 6a62 62 0 1 1 124 0Z" fill="#14171C"/><circle r="54" fill="#22252B"/>
    <circle r="35" fill="#3B4049" stroke="#D5D9DF" stroke-width="4"/>${spokes.join('')}
    <circle r="8" fill="#AEB4BE"/></g>`;
}

/** A hatchback in a compound, with a scratch on its rear door. */
function drawScene(
  viewBox: string,
  skyColor: string,
  isMirrored = false,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="2560" height="1920" viewBox="${viewBox}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyColor}"/><stop offset="1" stop-color="#EEF1F4"/></linearGradient>
    <linearGradient id="paint" x2="0" y2="1"><stop stop-color="#5A8AD0"/><stop offset="1" stop-color="#1B3C74"/></linearGradient>
    <g ${isMirrored ? 'transform="matrix(-1 0 0 1 800 0)"' : ''}>
      <path d="M0 0H800V340H0Z" fill="url(#sky)"/><path d="M470 340V170l160-36 170 36V340Z" fill="#B4BCC6"/>
      <path d="M0 290H800" stroke="#7D8793" stroke-width="100" stroke-dasharray="3 13"/>
      <path d="M0 340H800V600H0Z" fill="#626872"/><path d="M0 530H800" stroke="#D9DCE0" stroke-width="6"/>
      <ellipse cx="400" cy="460" rx="335" ry="16" opacity=".35"/>
      <path d="M84 410Q72 350 92 308L150 238Q250 212 400 220Q450 224 540 296Q690 308 720 350Q732 385 720 418H100Z" fill="url(#paint)"/>
      <path d="M160 292L190 246Q290 228 396 234Q440 238 506 300Z" fill="#1D2733"/>
      <path d="M338 230V404M506 300Q520 350 508 404H270M212 243L204 296Q208 335 240 352" fill="none" stroke="#14294D" stroke-width="3"/>
      <path d="M222 314h26M356 318h26" stroke="#C9D6EA" stroke-width="6" stroke-linecap="round"/>
      <path d="M660 322Q700 332 714 350L668 344Z" fill="#F4F7FB"/><path d="M92 310h38l-8 20H85Z" fill="#C42B2B"/>
      <path d="M262 346l24 5 16-1 22 8M274 356l26 4" fill="none" stroke="#E8EDF5" stroke-width="1.2"/>
      ${drawWheel(200)}${drawWheel(590)}
    </g></svg>`;
}

export const SAMPLE_SCENES: SampleScene[] = [
  {
    category: 'pickup',
    caption: 'Offside',
    svg: drawScene(WHOLE_CAR, MORNING_SKY),
  },
  {
    category: 'pickup',
    caption: '',
    svg: drawScene(WHOLE_CAR, MORNING_SKY, true),
  },
  {
    category: 'damage',
    caption: 'Scratch on the offside rear door, there at pickup',
    svg: drawScene(REAR_DOOR, MORNING_SKY),
  },
  {category: 'vehicle', caption: '', svg: drawScene(FRONT_WHEEL, MORNING_SKY)},
  {
    category: 'dropoff',
    caption: 'Parked by the workshop',
    svg: drawScene(WHOLE_CAR, EVENING_SKY, true),
  },
];
