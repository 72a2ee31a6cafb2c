/** share resolves with outcome, or throws it if it is an Error. A pending promise keeps the sheet open. */
export function createFakeShareImage(outcome = 'shared') {
  return {
    share: jest.fn(async () => {
      if (outcome instanceof Error) {
        throw outcome;
      }
      return outcome;
    }),
  };
}
