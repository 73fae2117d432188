import type {ReactElement} from 'react';
import {Card} from '@/components/ui/Card';
import {Input} from '@/components/ui/Input';
import {AcceptButtons} from '@/entities/reading/ui/AcceptButtons';
import {CandidateList} from '@/entities/reading/ui/CandidateList';
import {Field} from '@/shared/ui/form/Field';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import {useJobCandidates} from '../model/useJobCandidates';
import {usePastedJob} from '../model/usePastedJob';
import {SwapStopsButton} from './SwapStopsButton';

const VISIBLE_LINE_COUNT = 5;

export function PasteJobScreen(): ReactElement {
  const {text, setText, candidates, errorMessage} = usePastedJob();
  const job = useJobCandidates(candidates);
  const isEmpty = job.tapped.length + job.untapped.length === 0;

  return (
    <Screen title="Paste a Job" dismissButton="close">
      <ScrollBody
        footer={
          <AcceptButtons
            tapped={job.tapped}
            untapped={job.untapped}
            onAccept={job.returnAcceptance}
          />
        }>
        <Card>
          <Field label="Message" error={errorMessage}>
            <Input
              aria-label="Message"
              placeholder="Copy the office’s e-mail or message, then paste it here"
              multiline
              numberOfLines={VISIBLE_LINE_COUNT}
              autoCorrect={false}
              isInvalid={errorMessage !== undefined}
              value={text}
              onChangeText={setText}
            />
          </Field>
        </Card>
        {!isEmpty && (
          <Section
            title="Tap to accept"
            accessory={
              <SwapStopsButton reading={job.reading} onPress={job.swapStops} />
            }>
            <CandidateList
              reading={job.reading}
              tapped={job.tapped}
              onPress={job.toggleCandidate}
            />
          </Section>
        )}
        {isEmpty && text.trim() !== '' && errorMessage === undefined && (
          <Notice
            tone="info"
            title="Nothing found"
            message="This text has no registration, postcode or job number. Copy the whole message and paste it again."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
