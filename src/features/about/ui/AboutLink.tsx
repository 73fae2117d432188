import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {Card} from '@/components/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';

export function AboutLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card className="py-2">
      <ListRow
        icon={Info}
        title="Privacy and credits"
        onPress={() => navigation.navigate('About')}
      />
    </Card>
  );
}
