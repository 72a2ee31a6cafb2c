export const share = {
  action: 'Share',
  failed: "Couldn't create image",
  details: '{{club}} · {{handedness}} · {{date}}',
  noGhost: 'No ghost shot',
};
