import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share2 from 'lucide-react-native/icons/share-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Text} from '@/components/ui/Text';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {Notice} from '@/shared/ui/Notice';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useRestoreCode} from '../model/useRestoreCode';
import {IntroCard} from './IntroCard';

export function RestoreCodeScreen(): ReactElement {
  const {codeQuery, copyCode, shareCode, confirmSaved} = useRestoreCode();

  return (
    <Screen title="Restore Code" dismissButton="back">
      <QueryView query={codeQuery}>
        {code => (
          <ScrollBody
            footer={
              <Button
                label="I have kept it safe"
                className="flex-1"
                onPress={confirmSaved.run}
              />
            }>
            <IntroCard
              icon={KeyRound}
              title="The key to your backups"
              message="Write it down or send it to yourself, so that you still have it if this phone is lost.">
              <CodeGroups code={code} />
              <FieldRow>
                <Button
                  variant="tinted"
                  icon={Copy}
                  label="Copy"
                  onPress={() => copyCode.run(code)}
                />
                <Button
                  variant="tinted"
                  icon={Share2}
                  label="Share"
                  onPress={() => shareCode.run(code)}
                />
              </FieldRow>
            </IntroCard>
            <Notice
              tone="warning"
              title="We cannot reset it"
              message="This code is never sent to us, and nobody can open your backups without it. Anyone who has it can read them."
            />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function CodeGroups({code}: {code: string}): ReactElement {
  const groups = code.split('-');
  return (
    <View
      accessible
      role="img"
      // Spaced, so that a screen reader spells the code out.
      aria-label={groups.map(group => [...group].join(' ')).join(', ')}
      className="flex-row flex-wrap justify-center gap-2 pb-2">
      {groups.map((group, index) => (
        <View
          key={index}
          className="min-w-[30%] rounded-xl border border-divider bg-page p-2">
          <Text variant="title" className="text-center tracking-[1px]">
            {group}
          </Text>
        </View>
      ))}
    </View>
  );
}
