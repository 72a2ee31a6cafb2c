export const shot = {
  start: {pull: 'Pull', straight: 'Straight', push: 'Push'},
  curve: {hook: 'Hook', draw: 'Draw', fade: 'Fade', slice: 'Slice'},
  combinedLabel: '{{start}}-{{curve}}',
  clubAndLabel: '{{club}} {{label}}',
  side: {left: 'left', right: 'right'},
  direction: {
    faceDeg: {positive: 'open', zero: 'square', negative: 'closed'},
    pathDeg: {positive: 'in-to-out', zero: 'square', negative: 'out-to-in'},
    attackDeg: {positive: 'up', zero: 'level', negative: 'down'},
  },
  angles: '<face>Face {{face}}</face>  <path>Path {{path}}</path>',
  cause: {
    verb: {
      hook: 'hooks',
      draw: 'draws',
      none: 'drifts',
      fade: 'fades',
      slice: 'slices',
    },
    squareToPath: 'Face square to path → no curve',
    faceToPath: 'Face {{face}} to path → {{verb}} {{side}}',
    toTarget:
      '<face>Face {{face}}</face> and <path>path {{path}}</path> to the target',
  },
  stats: {
    carry: 'Carry',
    offline: 'Offline',
    apex: 'Apex',
    descent: 'Descent',
    start: 'Start',
    spinAxis: 'Spin axis',
    sideSpin: 'Side spin',
  },
  comparison: {
    carry: '{{distance}} carry',
    lessOffline: '{{distance}} less offline',
    moreOffline: '{{distance}} more offline',
  },
};
