import type {NavigatorScreenParams} from '@react-navigation/native';

export type TabParamList = {
  Simulator: undefined;
  History: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  Diagnosis: undefined;
};

// Types useNavigation in the scenes, which do not import from navigation/.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
