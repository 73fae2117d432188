import type {NativeStackScreenProps} from '@react-navigation/native-stack';

/** `app/navigation/routes.ts` declares the routes. The mapped type adds the required index signature. */
type Routes = {
  [
    Name in keyof ReactNavigation.RootParamList
  ]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
