export const coaching = {
  closeFace: {
    check:
      'a stronger grip tends to close the face. Turn both hands a little to the {{trailSide}}, so you see more knuckles on your {{leadSide}} hand.',
    drill:
      'hit half swings with that stronger grip, and build to full speed once the ball finishes further {{leadSide}}.',
  },
  openFace: {
    check:
      'a weaker grip tends to open the face. Turn both hands a little to the {{leadSide}}, so you see fewer knuckles on your {{leadSide}} hand.',
    drill:
      'hit half swings with that weaker grip, and build to full speed once the ball finishes further {{trailSide}}.',
  },
  swingInToOut: {
    check:
      'aim your shoulders further {{trailSide}}, or move the ball back a little. Both encourage a more in-to-out swing.',
    drill:
      'lay a headcover just outside and behind the ball, and swing without touching it.',
  },
  swingOutToIn: {
    check:
      'aim your shoulders further {{leadSide}}, or move the ball forward a little. Both encourage a more out-to-in swing.',
    drill:
      'lay a headcover just outside the ball and a little nearer the target, and swing without touching it.',
  },
};
