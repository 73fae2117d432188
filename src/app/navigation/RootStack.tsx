import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AboutScreen} from '@/features/about/ui/AboutScreen';
import {JobFormScreen} from '@/features/job-form/ui/JobFormScreen';
import {LegEditorScreen} from '@/features/leg-editor/ui/LegEditorScreen';
import {ExportLogScreen} from '@/features/pdf-export/ui/ExportLogScreen';
import {LocationEditorScreen} from '@/features/saved-locations/ui/LocationEditorScreen';
import {LocationPickerScreen} from '@/features/saved-locations/ui/LocationPickerScreen';
import {PasteJobScreen} from '@/features/scanner/ui/PasteJobScreen';
import {ScannerScreen} from '@/features/scanner/ui/ScannerScreen';
import {UpgradeScreen} from '@/features/upgrade/ui/UpgradeScreen';
import {JobDetailScreen} from '../screens/JobDetailScreen';
import type {StackRoutes} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/** With Metro's inline requires, `getComponent` defers loading a screen until it first opens. */
export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen name="ExportLog" getComponent={() => ExportLogScreen} />
      <Stack.Screen name="JobDetail" getComponent={() => JobDetailScreen} />
      <Stack.Screen name="JobForm" getComponent={() => JobFormScreen} />
      <Stack.Screen name="LegEditor" getComponent={() => LegEditorScreen} />
      <Stack.Screen
        name="LocationEditor"
        getComponent={() => LocationEditorScreen}
      />
      <Stack.Screen
        name="LocationPicker"
        getComponent={() => LocationPickerScreen}
      />
      <Stack.Screen name="PasteJob" getComponent={() => PasteJobScreen} />
      <Stack.Screen name="Scanner" getComponent={() => ScannerScreen} />
      <Stack.Screen name="Upgrade" getComponent={() => UpgradeScreen} />
    </Stack.Navigator>
  );
}
