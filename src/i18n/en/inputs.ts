export const inputs = {
  name: {
    faceDeg: 'Face angle',
    pathDeg: 'Swing path',
    loftDeg: 'Loft',
    attackDeg: 'Attack angle',
    ballSpeedMph: 'Ball speed',
    spinRpm: 'Spin',
  },
  caption: {
    faceDeg: 'Face · {{direction}}',
    pathDeg: 'Path · {{direction}}',
    loftDeg: 'At impact · launch\u00A0{{launch}}',
    attackDeg: 'Hitting {{direction}}',
    ballSpeedMph: 'Club speed ≈ {{speed}}',
    spinRpm: 'Total',
  },
};
