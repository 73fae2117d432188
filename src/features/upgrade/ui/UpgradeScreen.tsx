import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/ui/Button';
import {Spinner} from '@/components/ui/Spinner';
import {Text} from '@/components/ui/Text';
import {FREE_MONTHLY_JOB_LIMIT} from '@/entities/job/model/monthlyLimit';
import type {ScreenProps} from '@/shared/lib/navigation';
import {FieldRow} from '@/shared/ui/form/FieldRow';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {PLANS} from '../model/plans';
import {useOpenStorePage} from '../model/useOpenStorePage';
import {useRestorePurchases} from '../model/useRestorePurchases';
import {useUpgrade} from '../model/useUpgrade';
import {PlanOption} from './PlanOption';
import {ProFeatures} from './ProFeatures';

const REASON_MESSAGES = {
  monthlyLimit: `You have logged this month’s ${FREE_MONTHLY_JOB_LIMIT} free jobs. This one is not saved yet. It stays on the form, to save with Pro or from the 1st.`,
  vehicleCheck: 'MOT and tax checks are part of Platebook Pro.',
  cloudBackup: 'App Cloud backup is part of Platebook Pro.',
};

export type UpgradeReason = keyof typeof REASON_MESSAGES;

export function UpgradeScreen({
  navigation,
  route,
}: ScreenProps<'Upgrade'>): ReactElement {
  const {reason} = route.params;
  const {
    productsQuery,
    selectedProduct,
    selectProduct,
    purchase,
    isPurchasePending,
  } = useUpgrade();
  const restore = useRestorePurchases();
  const openTerms = useOpenStorePage('terms');
  const isStoreUnavailable = !productsQuery.isFetching && !selectedProduct;

  const buyButton = selectedProduct && (
    <Button
      label={`Buy Pro for ${selectedProduct.displayPrice} a ${PLANS[selectedProduct.id].period}`}
      className="flex-1"
      isBusy={purchase.isRunning}
      onPress={() => purchase.run(selectedProduct.id)}
    />
  );

  return (
    <Screen title="Upgrade" dismissButton="close">
      <ScrollBody footer={buyButton}>
        {isPurchasePending && (
          <Notice
            tone="warning"
            title="Payment pending"
            message="Pro starts as soon as the store confirms your payment."
          />
        )}
        {reason && <Notice tone="info" message={REASON_MESSAGES[reason]} />}
        {productsQuery.isFetching && <Spinner />}
        {isStoreUnavailable && (
          <Notice
            tone="warning"
            title="The store is unavailable"
            message="Check your signal and that you are signed in to your phone’s app store."
            action={{label: 'Retry', onPress: productsQuery.refetch}}
          />
        )}
        {selectedProduct && (
          <View role="radiogroup" aria-label="Plan">
            <FieldRow>
              {productsQuery.data?.map(product => (
                <PlanOption
                  key={product.id}
                  product={product}
                  isSelected={product === selectedProduct}
                  onPress={() => selectProduct(product.id)}
                />
              ))}
            </FieldRow>
          </View>
        )}
        <ProFeatures />
        <Text variant="caption" color="muted" className="text-center">
          Charged to your store account. Renews automatically unless you cancel
          at least 24 hours before the period ends. Your log stays yours if you
          cancel.
        </Text>
        <Button
          variant="link"
          label="Restore purchases"
          isBusy={restore.isRunning}
          onPress={restore.run}
        />
        <View className="-mt-3 flex-row flex-wrap justify-center gap-x-8">
          <Button variant="link" label="Terms of use" onPress={openTerms.run} />
          <Button
            variant="link"
            label="Privacy"
            onPress={() => navigation.navigate('About')}
          />
        </View>
      </ScrollBody>
    </Screen>
  );
}
