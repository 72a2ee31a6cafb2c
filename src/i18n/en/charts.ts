export const charts = {
  curve: 'Curve {{offset}}',
  noCurve: 'No curve',
  dispersion: 'Landing area',
  dispersionDetail: '±{{face}}° face, ±{{speed}}% speed',
  apex: 'Apex {{height}}',
  carry: 'Carry {{distance}}',
  descent: 'Descent {{angle}}',
  description: {
    top: 'Top-down view: {{label}}, carrying {{carry}} and finishing {{finish}}.',
    side: 'Side view: {{label}}, peaking at {{apex}}, carrying {{carry}} and descending at {{descent}}.',
    '3d': '3D view: {{label}}, peaking at {{apex}}, carrying {{carry}} and finishing {{finish}}.',
    onLine: 'on the target line',
    offLine: '{{distance}} {{side}} of the target line',
    impact:
      '{{handedness}} impact diagram: face {{face}} and path {{path}} to the target.',
  },
};
