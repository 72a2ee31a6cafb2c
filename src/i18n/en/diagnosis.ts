export const diagnosis = {
  title: 'Fix my miss',
  close: 'Close',
  back: 'Back',
  step: 'Step {{number}} of 3',
  onLine: 'on line',
  shape: {
    title: 'Which shot looks like yours?',
    description: 'Starts {{start}},\n{{curve}}',
    curve: 'curves {{side}}',
    noCurve: 'no curve',
    shortcut: 'Fix the shot on the Simulator',
    shortcutDetails: '{{name}} · {{finish}}',
  },
  match: {
    title: 'Drag it to match your shot',
    start: 'Starts',
    finish: 'Finishes',
    carry: 'Carries',
    startChip: 'Starts {{direction}}',
    landingChip: '{{carry}} · {{finish}}',
    description:
      'Your shot from above: it starts {{direction}}, carries {{carry}} and finishes {{finish}}.',
    next: 'Show me why',
  },
  cause: {
    exactHeading: 'Cause of this',
    estimateHeading: 'Likely cause of your',
    noFixHeading: 'Likely swing for this shot',
    sentence: 'You swing {{path}} with the face {{face}} to that path.',
    pathDeg: {
      square: '<path>along the target line</path>',
      exact: '<path>{{angle}}° {{direction}}</path>',
      estimate: 'about <path>{{angle}}° {{direction}}</path>',
      lowerBound: '<path>{{direction}}</path>',
    },
    faceDeg: {
      square: '<face>square</face>',
      exact: '<face>{{angle}}° {{direction}}</face>',
      estimate: '<face>{{angle}}° {{direction}}</face>',
      lowerBound: '<face>{{limit}}° or more {{direction}}</face>',
    },
    closestMatch:
      'No centred strike with this club flies quite like that. This is the closest: it carries {{carry}} and finishes {{finish}}.',
    exactAssumption:
      'Assumes a centred strike. Heel or toe contact can curve the ball too, most of all with a wood.',
    estimateAssumption:
      'An estimate that assumes a centred strike. Heel or toe contact can curve the ball too, most of all with a wood.',
  },
  corrections: {
    title: {
      one: 'One way back to the target',
      two: 'Two ways back to the target',
      three: 'Three ways back to the target',
    },
    name: {
      path: 'Change the path',
      face: 'Change the face',
      both: 'Square both',
    },
    change: {
      path: '<path>Path {{from}} → {{to}}</path>',
      face: '<face>Face {{from}} → {{to}}</face>',
    },
    check: 'Check:',
    drill: 'Drill:',
    apply: 'Try it on the Simulator',
  },
  noFix: {
    title: 'No fix needed',
    message:
      'This shot finishes within {{limit}}° of the target line with no slice or hook. Keep that swing.',
    apply: 'See it on the Simulator',
  },
};
