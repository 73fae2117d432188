import {type ReactElement, useState} from 'react';
import {ScrollView, StatusBar, View} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {App} from '@/app/App';
import {type AppRuntime, createAppRuntime} from '@/app/startup/appRuntime';
import {Button} from '@/components/ui/Button';
import {Card} from '@/components/ui/Card';
import {Text} from '@/components/ui/Text';
import {ThemeProvider} from '@/components/ui/theme/ThemeProvider';
import {hasAnyJob} from '@/entities/job/model/jobRepository';
import type {Services} from '@/shared/services/services';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import {createConditionsStore} from '../fakes/conditions';
import {createFakeBilling} from '../fakes/fakeBilling';
import {insertSampleLog} from '../sampleData/sampleLog';
import {SERVICE_CHECKS} from '../serviceChecks';
import {ServiceCheckCard} from './ServiceCheckCard';

const SAMPLE_JOB_COUNT = 100;

/** Runs the service checks, or opens the app on `services` with fake billing. */
export function DevMenu({services}: {services: Services}): ReactElement {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [isPro, setIsPro] = useState(false);
  const [hasSampleLog, setHasSampleLog] = useState(false);
  const [isOpening, setIsOpening] = useState(false);

  async function openApp(): Promise<void> {
    setIsOpening(true);
    const billing = createFakeBilling(createConditionsStore({isPro}));
    const newRuntime = createAppRuntime({...services, billing});
    const logbook = await newRuntime.getLogbook();
    if (hasSampleLog && !(await hasAnyJob(logbook.database))) {
      await insertSampleLog(logbook, services, {jobCount: SAMPLE_JOB_COUNT});
    }
    setRuntime(newRuntime);
  }

  if (runtime) {
    return <App runtime={runtime} />;
  }
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <StatusBar barStyle="default" />
        <SafeAreaView className="flex-1">
          <ScrollView>
            <View className="gap-3 p-4">
              <Card className="gap-2">
                <Text variant="title">App with fake billing</Text>
                <SwitchRow title="Pro" isOn={isPro} onChange={setIsPro} />
                <SwitchRow
                  title="Sample log"
                  subtitle={`Adds ${SAMPLE_JOB_COUNT} jobs to an empty log`}
                  isOn={hasSampleLog}
                  onChange={setHasSampleLog}
                />
                <Button
                  label="Open the app"
                  isBusy={isOpening}
                  isDisabled={isOpening}
                  onPress={openApp}
                />
              </Card>
              <ServiceCheckCard checks={SERVICE_CHECKS} services={services} />
            </View>
          </ScrollView>
        </SafeAreaView>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
