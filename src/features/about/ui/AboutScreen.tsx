import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {Linking, View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import {useAction} from '@/shared/ui/useAction';
import {DATA_CREDITS} from '@contract/dataCredits';

export function AboutScreen(): ReactElement {
  const openLink = useAction(
    (url: string) => Linking.openURL(url),
    'The page did not open.',
  );

  return (
    <Screen title="Privacy and Credits" dismissButton="back">
      <ScrollBody>
        <Section title="Privacy">
          <ListRow
            icon={EyeOff}
            title="No account, no tracking"
            subtitle="Platebook has no analytics and no advertising."
          />
          <ListRow
            icon={Smartphone}
            title="Scans and dictation stay on this phone"
            subtitle="Pictures are read and speech is recognised here, not on a server."
          />
          <ListRow
            icon={CloudOff}
            title="So does your log"
            subtitle="It leaves only when you share it or back it up. It is not in your phone’s own cloud backup, so without a Platebook backup a lost phone is a lost log."
          />
          <ListRow
            icon={Send}
            title="What is sent"
            subtitle="With Pro: a registration when you tap Check, and what you type in a job’s address field. Your app store is asked whether you subscribe."
          />
        </Section>
        <Section title="Data credits">
          {DATA_CREDITS.map(({title, statement, licenceName, licenceUrl}) => (
            <View key={title} className="items-start">
              <Text variant="item">{title}</Text>
              <Text variant="caption" color="muted" className="self-stretch">
                {statement}
              </Text>
              <Button
                variant="link"
                label={licenceName}
                onPress={() => openLink.run(licenceUrl)}
              />
            </View>
          ))}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
