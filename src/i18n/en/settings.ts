export const settings = {
  title: 'Settings',
  done: 'Done',
  handedness: {label: 'Handedness', right: 'Right', left: 'Left'},
  units: {label: 'Units', imperial: 'Yards/feet', metric: 'Metres'},
  ghostDefault: {
    label: 'Ghost on by default',
    caption: 'Compare with the previous shot',
  },
  defaultClub: {label: 'Default club', caption: 'Loaded when Fadeline opens'},
  driverSpeed: {
    label: 'My driver speed',
    carry: 'Carries {{distance}}',
    effect:
      'Your club-head speed scales every club to you, from the next club you pick or the next Reset.',
  },
  about: {
    title: 'About the model',
    summary:
      'The ball starts mostly where the <face>face</face> points, then curves away from the <path>path</path>.',
    dPlane:
      'Those two directions form the D-plane. The wider the gap between them, the more the spin axis tilts and the more the ball curves. Loft softens the tilt, so a wedge curves less than a driver.',
    charts:
      'The diagram draws angles at twice their size. The oval on the top-down chart is where the same swing lands with the face up to {{face}}° off and the ball speed up to {{speed}}% off.',
    labels:
      'A shot is named for those angles, not for where it lands. A “Straight” drive can still drift off the fairway, and a wedge “Slice” may move only a few paces.',
    limitsTitle: 'What it leaves out',
    strike:
      'Every shot assumes a centred strike. A wood hit off the heel or toe can curve the other way.',
    conditions:
      'The lie is flat and the air is still, at sea level. Distances are carry only, with no roll.',
    loft: 'Loft means the loft you deliver at impact. The presets use the loft stamped on the club, so their irons fly higher and shorter than a tour player’s. If you know your dynamic loft from a launch monitor, enter that: about 20° for a tour 7-iron.',
  },
  privacy:
    'Fadeline works offline and collects nothing. Your shots stay on this device and are not part of its backups.',
};
