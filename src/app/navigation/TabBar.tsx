import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {getKeys} from '@/shared/lib/object';
import type {TabRoutes} from './routes';

const TABS: Record<keyof TabRoutes, {label: string; icon: LucideIcon}> = {
  Jobs: {label: 'Jobs', icon: ClipboardList},
  SavedLocations: {label: 'Saved Locations', icon: MapPin},
  Payslips: {label: 'Payslips', icon: Wallet},
  Settings: {label: 'Settings', icon: Settings},
};

/** Sizes each tab by its label. The default bar's equal widths truncate "Saved Locations". */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-surface"
      style={{paddingBottom: insets.bottom}}>
      {getKeys(TABS).map(name => {
        const isSelected = name === state.routeNames[state.index];
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            className="min-h-14 min-w-14 shrink grow items-center justify-center gap-0.5 py-1.5"
            onPress={() => navigation.navigate(name)}>
            <Icon as={TABS[name].icon} color={color} size={24} />
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}>
              {TABS[name].label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
