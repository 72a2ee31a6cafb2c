import failOnConsole from 'jest-fail-on-console';
import {setUpTests} from 'react-native-reanimated';

failOnConsole({
  // Logged by @react-three/fiber for every canvas.
  silenceMessage: message => message.startsWith('THREE.Clock'),
});
setUpTests();
jest.useFakeTimers();

afterEach(() => jest.clearAllMocks());
