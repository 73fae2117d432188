import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '@/components/ui/Icon';
import {Pressable} from '@/components/ui/Pressable';
import {Text} from '@/components/ui/Text';
import {type Tone, TONE_STYLES} from '@/components/ui/theme/tokens';
import {joinNonEmpty} from '@/shared/lib/text';
import type {LabeledAction} from './labeledAction';
import {LiveRegion} from './LiveRegion';
import {TONE_ICONS} from './toneIcons';

interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  action?: LabeledAction;
}

/** A tinted inline message. */
export function Notice({
  tone,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const {className, color} = TONE_STYLES[tone];
  return (
    <LiveRegion
      message={joinNonEmpty([title, message], '. ')}
      className={`flex-row gap-3 rounded-2xl p-4 ${className}`}>
      <Icon as={TONE_ICONS[tone]} color={color} />
      <View className="flex-1">
        {title ? (
          <Text variant="heading" color={color}>
            {title}
          </Text>
        ) : null}
        <Text color={color}>{message}</Text>
        {action && (
          <Pressable
            className="-mb-3 min-h-12 min-w-12 justify-center self-start"
            onPress={action.onPress}>
            <Text variant="heading" color={color} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </LiveRegion>
  );
}
