import {buildCircles, type VehicleDrawings} from './drawing';

const AXLES = [
  {x: 68, y: 86},
  {x: 258, y: 86},
];

const END_VIEW = {
  tyres: 'M9 60h13v10q0 3-3 3h-7q-3 0-3-3Z M66 60h13v10q0 3-3 3h-7q-3 0-3-3Z',
  body: `M7 62V38L12 7Q13 1 19 1H69Q75 1 76 7L81 38V62Q81 66 77 66H11Q7 66 7 62Z
    M7 33H2V22h5Z M81 33h5V22h-5Z`,
};

export const VAN_DRAWINGS: VehicleDrawings = {
  side: {
    tyres: buildCircles(AXLES, 18),
    body: `M24 88Q16 87 16 78V66Q17 55 28 51L58 42L92 10Q100 1 116 1H314Q324 1 324 11V82Q324 88 318 88H281
      A23 23 0 1 0 235 88H91A23 23 0 1 0 45 88Z ${buildCircles(AXLES, 10)}`,
    glass: 'M74 45L99 18Q102 14 108 14H138V40Z',
    details: `M68 46V63 M146 81V8H224V81 M94 81H232 M224 50H306 M155 15h60v25h-60Z M234 15h78v25h-78Z
      M16 70H51 M276 72H324 M126 50h12 M154 50h12 M80 47V35h8v12Z M19 61Q22 54 30 52L46 48Q42 60 19 61Z
      M324 46h-7v22h7 ${buildCircles(AXLES, 3)}`,
    zones: [
      ['frontBumper', [16, 62, 46, 88]],
      ['frontWheel', [48, 66, 88, 104]],
      ['frontWing', [22, 42, 68, 66]],
      ['mirror', [76, 32, 92, 49]],
      ['frontDoor', [69, 8, 146, 79]],
      ['sill', [91, 80, 235, 90]],
      ['sidePanel', [147, 4, 224, 79]],
      ['rearWheel', [238, 66, 278, 104]],
      ['rearQuarter', [225, 4, 324, 71]],
      ['rearBumper', [280, 72, 324, 88]],
    ],
  },
  front: {
    ...END_VIEW,
    glass: 'M13 33L17 11H71L75 33Z',
    details:
      'M11 40l13 4v5H11Z M77 40l-13 4v5h13Z M29 44h30l-2 7H31Z M7 54H81 M34 57h20v6H34Z',
    zones: [
      ['frontBumper', [7, 45, 81, 72]],
      ['bonnet', [7, 34, 81, 45]],
      ['windscreen', [10, 8, 78, 34]],
    ],
  },
  top: {
    tyres: 'M18 7h16v60H18Z M102 7h16v60h-16Z',
    body: `M4 37Q4 10 20 9H136Q140 9 140 13V61Q140 65 136 65H20Q4 64 4 37Z
      M32 9l2-7h4v7Z M32 65l2 7h4v-7Z`,
    glass: 'M26 14Q19 37 26 60L42 57Q39 37 42 17Z',
    details:
      'M54 22H130 M54 32H130 M54 42H130 M54 52H130 M20 22L10 26 M20 52L10 48',
    zones: [
      ['bonnet', [4, 9, 23, 65]],
      ['windscreen', [23, 9, 42, 65]],
      ['roof', [42, 9, 140, 65]],
      // The roof covers this zone, so only the list selects it.
      ['interior', [44, 20, 64, 36]],
    ],
  },
  rear: {
    ...END_VIEW,
    glass: 'M20 12H40V28H18Z M48 12H68L70 28H48Z',
    details:
      'M44 6V57 M7 57H81 M7 38h6v15H7 M81 38h-6v15h6 M20 44h18v6H20Z M49 38h8',
    zones: [
      ['loadDoors', [7, 6, 81, 56]],
      ['rearBumper', [7, 56, 81, 72]],
    ],
  },
};
