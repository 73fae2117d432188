import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {Card} from '@/components/ui/Card';
import {NavigationRow} from '@/shared/ui/NavigationRow';

export function ExportLogLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card className="py-2">
      <NavigationRow
        icon={FileText}
        title="Export whole log PDF"
        subtitle="Every job in one document"
        onPress={() => navigation.navigate('ExportLog')}
      />
    </Card>
  );
}
