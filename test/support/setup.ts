import failOnConsole from 'jest-fail-on-console';
import {setUpTests} from 'react-native-reanimated';

failOnConsole();
setUpTests();
jest.useFakeTimers();

afterEach(() => jest.clearAllMocks());
