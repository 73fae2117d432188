import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type {ReactElement} from 'react';
import {Badge} from '@/components/ui/Badge';
import {Pressable} from '@/components/ui/Pressable';
import type {Tone} from '@/components/ui/theme/tokens';
import {isDoubtful} from '../model/acceptance';
import type {Candidate} from '../model/candidate';

export interface Expander {
  isExpanded: boolean;
  toggle(): void;
}

interface ConfidenceBadgeProps {
  fieldLabel: string;
  candidate: Candidate;
  expander: Expander | undefined;
}

/** Shows a candidate's confidence. With `expander`, it is also the button that shows the runners-up. */
export function ConfidenceBadge({
  fieldLabel,
  candidate,
  expander,
}: ConfidenceBadgeProps): ReactElement | null {
  const confidence = describeConfidence(candidate);

  if (expander) {
    const {label, tone} = confidence ?? {label: 'More', tone: 'neutral'};
    return (
      <Pressable
        aria-label={`${label}, other readings of ${fieldLabel}`}
        aria-expanded={expander.isExpanded}
        className="z-10 min-h-12 justify-center"
        onPress={expander.toggle}>
        <Badge
          label={label}
          tone={tone}
          icon={expander.isExpanded ? ChevronUp : ChevronDown}
        />
      </Pressable>
    );
  }
  return confidence && <Badge {...confidence} />;
}

function describeConfidence(
  candidate: Candidate,
): {label: string; tone: Tone} | null {
  if (candidate.confidence === undefined) {
    return null;
  }
  return {
    // Rounded down, so that a doubtful candidate never shows the threshold's percentage.
    label: `${Math.floor(candidate.confidence * 100)}%`,
    tone: isDoubtful(candidate) ? 'warning' : 'success',
  };
}
