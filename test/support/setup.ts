import {setUpTests} from 'react-native-reanimated';

setUpTests();
jest.useFakeTimers();

afterEach(() => jest.clearAllMocks());
