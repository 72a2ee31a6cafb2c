export const common = {
  appName: 'Fadeline',
  save: 'Save',
  cancel: 'Cancel',
  storageUnavailable: "Couldn't save — storage unavailable",
  handedness: {right: 'Right-handed', left: 'Left-handed'},
  stepper: {
    increase: 'Increase {{name}}',
    decrease: 'Decrease {{name}}',
    field: '{{name}} value',
    limits: '{{min}} to {{max}}',
    rejected: 'Enter a number from {{limits}}',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved shots and settings are safe.',
    restart: 'Back to the Simulator',
  },
};
