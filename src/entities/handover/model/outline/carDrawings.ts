import {buildCircles, type VehicleDrawings} from './drawing';

const AXLES = [
  {x: 76, y: 84},
  {x: 264, y: 84},
];

const END_VIEW = {
  tyres: 'M7 58h14v12q0 3-3 3h-8q-3 0-3-3Z M67 58h14v12q0 3-3 3h-8q-3 0-3-3Z',
  body: `M4 60V42Q4 34 11 30L19 11Q21 7 27 7H61Q67 7 69 11L77 30Q84 34 84 42V60Q84 64 80 64H8Q4 64 4 60Z
    M10 29H3q-2-6 3-6h4Z M78 29h7q2-6-3-6h-4Z`,
};

export const CAR_DRAWINGS: VehicleDrawings = {
  side: {
    tyres: buildCircles(AXLES, 20),
    body: `M22 86Q14 85 14 76V66Q15 55 28 51Q56 43 94 40Q128 14 156 9Q212 3 268 10L290 14L287 18Q302 30 318 42
      Q326 49 326 60V74Q326 84 316 86H289A25 25 0 1 0 239 86H101A25 25 0 1 0 51 86Z ${buildCircles(AXLES, 12)}`,
    glass: `M110 42Q136 20 158 16L187 14L184 41Z M195 14Q222 13 244 15L251 38L192 41Z
      M251 16L267 18Q279 26 287 36L258 38Z`,
    details: `M104 44Q102 60 108 79H234 M188 42Q186 60 188 79 M255 39Q255 48 248 56 M14 68H56 M284 68H326
      M166 50h12 M228 48h12 M114 43q0-8 10-8v8Z M17 60Q20 54 29 52L48 48Q42 59 17 60Z
      M300 44H319Q323 48 324 54H305Z M272 46h9v8h-9Z ${buildCircles(AXLES, 3)}`,
    zones: [
      ['frontBumper', [14, 60, 52, 86]],
      ['frontWheel', [54, 62, 98, 104]],
      ['frontWing', [20, 40, 103, 66]],
      ['mirror', [110, 31, 128, 45]],
      ['frontDoor', [104, 12, 188, 77]],
      ['sill', [101, 78, 239, 88]],
      ['rearWheel', [242, 62, 286, 104]],
      ['rearDoor', [189, 10, 252, 77]],
      ['rearQuarter', [253, 20, 318, 66]],
      ['rearBumper', [288, 67, 326, 86]],
    ],
  },
  front: {
    ...END_VIEW,
    glass: 'M16 29L23 12H65L72 29Z',
    details:
      'M8 38l16 4v4H8Z M80 38l-16 4v4h16Z M30 42h28l-2 5H32Z M4 50H84 M34 54h20v6H34Z',
    zones: [
      ['frontBumper', [4, 42, 84, 70]],
      ['bonnet', [4, 30, 84, 42]],
      ['windscreen', [12, 7, 76, 30]],
    ],
  },
  top: {
    tyres: 'M20 8h18v58H20Z M104 8h18v58h-18Z',
    body: `M4 37Q4 12 22 10H124Q140 12 140 37Q140 62 124 64H22Q4 62 4 37Z
      M50 10l3-6h4l-1 6Z M50 64l3 6h4l-1-6Z`,
    glass:
      'M44 15Q35 37 44 59L62 54Q58 37 62 20Z M116 20Q119 37 116 54L128 57Q134 37 128 17Z',
    details: 'M62 20H116 M62 54H116 M38 21L12 26 M38 53L12 48',
    zones: [
      ['bonnet', [4, 10, 40, 64]],
      ['windscreen', [40, 10, 61, 64]],
      ['roof', [61, 10, 117, 64]],
      // The roof covers this zone, so only the list selects it.
      ['interior', [64, 20, 84, 36]],
      ['boot', [117, 10, 140, 64]],
    ],
  },
  rear: {
    ...END_VIEW,
    glass: 'M19 27L24 13H64L69 27Z',
    details:
      'M7 35h15v7H6Z M81 35H66v7h16Z M34 37h20v6H34Z M18 42v8 M70 42v8 M4 50H84 M12 57h9 M67 57h9',
    zones: [
      ['boot', [4, 12, 84, 50]],
      ['rearBumper', [4, 50, 84, 70]],
    ],
  },
};
