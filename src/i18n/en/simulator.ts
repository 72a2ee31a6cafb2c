export const simulator = {
  title: 'Simulator',
  view: {top: 'Top-down', side: 'Side', '3d': '3D'},
  announcement: '{{label}}, carrying {{carry}} and finishing {{finish}}.',
  note: {
    lowLaunch: 'Very low launch',
    computeFailed: 'Could not compute this shot',
  },
  legend: {
    ghost: 'Ghost: {{label}}',
    differencePrefix: 'Now',
    empty: 'Make a change to compare with this shot',
    off: 'Ghost is off',
    pin: 'Pin ghost',
    unpin: 'Unpin ghost',
  },
  action: {
    ghost: 'Ghost',
    reset: 'Reset',
  },
};
