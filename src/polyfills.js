// Installs Expo's globals (TextDecoder, URL, structuredClone).
import 'expo';
// Defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

// three calls process.emitWarning on import, and React Native does not define it.
process.emitWarning ??= () => {};
