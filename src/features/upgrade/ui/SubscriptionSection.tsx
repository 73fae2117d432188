import {useNavigation} from '@react-navigation/native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {Badge} from '@/components/ui/Badge';
import {Spinner} from '@/components/ui/Spinner';
import {
  formatMonthlyUsage,
  useMonthlyJobCount,
} from '@/entities/job/model/useMonthlyJobCount';
import {
  useEntitlementStore,
  useIsPro,
} from '@/entities/subscription/model/useIsPro';
import {getLondonDate} from '@/shared/lib/londonTime';
import {formatDate} from '@/shared/lib/plainDate';
import {PRODUCT_IDS} from '@/shared/services/billing';
import {ListRow} from '@/shared/ui/ListRow';
import {NavigationRow} from '@/shared/ui/NavigationRow';
import {Section} from '@/shared/ui/Section';
import {ValueRow} from '@/shared/ui/ValueRow';
import {PLANS} from '../model/plans';
import {useOpenStorePage} from '../model/useOpenStorePage';
import {useRestorePurchases} from '../model/useRestorePurchases';

export function SubscriptionSection(): ReactElement {
  const isPro = useIsPro();
  const restore = useRestorePurchases();

  return (
    <Section
      title="Subscription"
      accessory={
        <Badge
          label={isPro ? 'Pro' : 'Free'}
          tone={isPro ? 'success' : 'neutral'}
        />
      }>
      {isPro ? <ProStatus /> : <FreeStatus />}
      <ListRow
        icon={RefreshCw}
        title="Restore purchases"
        trailing={restore.isRunning && <Spinner />}
        onPress={restore.run}
      />
    </Section>
  );
}

function FreeStatus(): ReactElement {
  const navigation = useNavigation();
  const jobCount = useMonthlyJobCount();
  return (
    <NavigationRow
      icon={CircleArrowUp}
      title="Upgrade to Pro"
      subtitle={
        jobCount === undefined ? undefined : formatMonthlyUsage(jobCount)
      }
      onPress={() => navigation.navigate('Upgrade', {})}
    />
  );
}

function ProStatus(): ReactElement {
  const {productId, expiresAt} = useStore(useEntitlementStore());
  const manage = useOpenStorePage('subscriptions');
  const knownProductId = PRODUCT_IDS.find(id => id === productId);

  return (
    <>
      {knownProductId && (
        <ValueRow label="Plan" value={PLANS[knownProductId].name} />
      )}
      {expiresAt !== null && (
        <ValueRow
          label="Paid until"
          value={formatDate(getLondonDate(expiresAt))}
        />
      )}
      <ListRow
        icon={ExternalLink}
        title="Manage subscription"
        onPress={manage.run}
      />
    </>
  );
}
