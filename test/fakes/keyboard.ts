export function createFakeKeyboard() {
  const listeners = new Set();
  return {
    subscribeToHeight(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitHeight(height) {
      listeners.forEach(listener => listener(height));
    },
  };
}
