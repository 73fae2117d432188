import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {Card} from '@/components/ui/Card';
import {NavigationRow} from '@/shared/ui/NavigationRow';

export function AboutLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card className="py-2">
      <NavigationRow
        icon={Info}
        title="Privacy and credits"
        onPress={() => navigation.navigate('About')}
      />
    </Card>
  );
}
