import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileCheck from 'lucide-react-native/icons/file-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';

export function ProFeatures(): ReactElement {
  return (
    <Section title="Platebook Pro">
      <View className="gap-1">
        <ListRow
          icon={InfinityIcon}
          title="Unlimited jobs"
          subtitle="No monthly limit"
        />
        <ListRow
          icon={ShieldCheck}
          title="MOT and tax check"
          subtitle="Make and model from the registration too"
        />
        <ListRow
          icon={FileCheck}
          title="No PDF watermark"
          subtitle="Clean paperwork for the office"
        />
        <ListRow
          icon={MapPinned}
          title="Address autocomplete"
          subtitle="From a postcode, street or business"
        />
        <ListRow
          icon={CloudUpload}
          title="App Cloud backup"
          subtitle="Automatic and encrypted"
        />
      </View>
    </Section>
  );
}
