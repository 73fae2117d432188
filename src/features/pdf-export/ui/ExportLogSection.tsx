import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {Icon} from '@/components/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';

export function ExportLogSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title="Export">
      <ListRow
        icon={FileText}
        title="Export whole log PDF"
        subtitle="Every job in one document"
        trailing={<Icon as={ChevronRight} color="muted" />}
        onPress={() => navigation.navigate('ExportLog')}
      />
    </Section>
  );
}
