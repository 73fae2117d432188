import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AboutScreen} from '@/features/about/ui/AboutScreen';
import {BackupScreen} from '@/features/backup/ui/BackupScreen';
import {FileBackupScreen} from '@/features/backup/ui/FileBackupScreen';
import {RestoreCodeScreen} from '@/features/backup/ui/RestoreCodeScreen';
import {RestoreScreen} from '@/features/backup/ui/RestoreScreen';
import {DamagePhotoScreen} from '@/features/handover/ui/DamagePhotoScreen';
import {HandoverScreen} from '@/features/handover/ui/HandoverScreen';
import {SignatureScreen} from '@/features/handover/ui/SignatureScreen';
import {WalkRoundScreen} from '@/features/handover/ui/WalkRoundScreen';
import {JobFormScreen} from '@/features/job-form/ui/JobFormScreen';
import {LegEditorScreen} from '@/features/leg-editor/ui/LegEditorScreen';
import {PayslipDetailScreen} from '@/features/payslips/ui/PayslipDetailScreen';
import {PayslipEditorScreen} from '@/features/payslips/ui/PayslipEditorScreen';
import {PayslipLineScreen} from '@/features/payslips/ui/PayslipLineScreen';
import {UnpaidJobsScreen} from '@/features/payslips/ui/UnpaidJobsScreen';
import {ExportLogScreen} from '@/features/pdf-export/ui/ExportLogScreen';
import {PhotoCaptureScreen} from '@/features/photos/ui/PhotoCaptureScreen';
import {PhotoEditorScreen} from '@/features/photos/ui/PhotoEditorScreen';
import {PhotoGridScreen} from '@/features/photos/ui/PhotoGridScreen';
import {LocationEditorScreen} from '@/features/saved-locations/ui/LocationEditorScreen';
import {LocationPickerScreen} from '@/features/saved-locations/ui/LocationPickerScreen';
import {PasteJobScreen} from '@/features/scanner/ui/PasteJobScreen';
import {ScannerScreen} from '@/features/scanner/ui/ScannerScreen';
import {TotalsScreen} from '@/features/totals/ui/TotalsScreen';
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
      <Stack.Screen name="DamagePhoto" getComponent={() => DamagePhotoScreen} />
      <Stack.Screen name="Handover" getComponent={() => HandoverScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="FileBackup" getComponent={() => FileBackupScreen} />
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
      <Stack.Screen
        name="PayslipDetail"
        getComponent={() => PayslipDetailScreen}
      />
      <Stack.Screen
        name="PayslipEditor"
        getComponent={() => PayslipEditorScreen}
      />
      <Stack.Screen name="PayslipLine" getComponent={() => PayslipLineScreen} />
      <Stack.Screen name="Scanner" getComponent={() => ScannerScreen} />
      <Stack.Screen
        name="PhotoCapture"
        getComponent={() => PhotoCaptureScreen}
      />
      <Stack.Screen name="PhotoEditor" getComponent={() => PhotoEditorScreen} />
      <Stack.Screen name="PhotoGrid" getComponent={() => PhotoGridScreen} />
      <Stack.Screen
        name="Signature"
        getComponent={() => SignatureScreen}
        // A stroke to the right would otherwise start iOS's back gesture.
        options={{gestureEnabled: false}}
      />
      <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
      <Stack.Screen name="RestoreCode" getComponent={() => RestoreCodeScreen} />
      <Stack.Screen name="Totals" getComponent={() => TotalsScreen} />
      <Stack.Screen name="UnpaidJobs" getComponent={() => UnpaidJobsScreen} />
      <Stack.Screen name="Upgrade" getComponent={() => UpgradeScreen} />
      <Stack.Screen name="WalkRound" getComponent={() => WalkRoundScreen} />
    </Stack.Navigator>
  );
}
