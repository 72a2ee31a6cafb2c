export const range = {
  loading: 'Opening the range…',
  unavailable: {
    title: '3D is unavailable',
    message: 'Top-down and Side show the same shot.',
    retry: 'Try again',
  },
  play: 'Play shot',
  stop: 'Stop playback',
};
