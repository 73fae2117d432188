import {FlashList} from '@shopify/flash-list';
import ImageIcon from 'lucide-react-native/icons/image';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/ui/IconButton';
import {CARD_LIST_PROPS} from '@/shared/ui/cardListProps';
import {EmptyState} from '@/shared/ui/EmptyState';
import {FloatingButton} from '@/shared/ui/FloatingButton';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {usePayslipList} from '../model/payslipQueries';
import {usePayslipImport} from '../model/usePayslipImport';
import {ImportSheet} from './ImportSheet';
import {PayslipCard} from './PayslipCard';
import {UnpaidTile} from './UnpaidTile';

/** About one card. Each mounted card reconciles its payslip. */
const DRAW_DISTANCE = 100;

export function PayslipList({
  totalsTile,
}: {
  totalsTile: ReactNode;
}): ReactElement {
  const listQuery = usePayslipList();
  const {progress, start, cancel} = usePayslipImport();
  return (
    <Screen
      title="Payslips"
      headerActions={
        <IconButton
          icon={ImageIcon}
          label="Import from photos"
          color="on-header"
          onPress={() => start('photoLibrary')}
        />
      }>
      <QueryView query={listQuery}>
        {payslips => (
          <FlashList
            data={payslips}
            keyExtractor={payslip => payslip.id}
            renderItem={({item}) => <PayslipCard payslip={item} />}
            {...CARD_LIST_PROPS}
            drawDistance={DRAW_DISTANCE}
            ListHeaderComponent={
              <View className="flex-row flex-wrap gap-3 py-3">
                {totalsTile}
                <UnpaidTile />
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                icon={Wallet}
                title="No payslips yet"
                message="Import a PDF or a photo of one. Platebook checks it against your jobs and shows any that were not paid."
              />
            }
            onEndReached={() =>
              listQuery.hasNextPage &&
              listQuery.fetchNextPage({cancelRefetch: false})
            }
          />
        )}
      </QueryView>
      <FloatingButton label="Import" onPress={() => start('files')} />
      {progress && <ImportSheet progress={progress} onCancel={cancel} />}
    </Screen>
  );
}
