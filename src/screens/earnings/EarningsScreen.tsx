import { StyleSheet } from 'react-native';

import earningsIllustration from '@assets/illustrations/earnings.webp';
import type { Commission, Withdrawal } from '@/api/generated/api.schemas';
import {
  Column,
  EmptyState,
  PaginatedList,
  QueryView,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
  UnderlineTabs,
} from '@/components/common';
import { BalanceCard } from '@/components/earnings/BalanceCard';
import { CommissionRow } from '@/components/earnings/CommissionRow';
import { WithdrawalRow } from '@/components/earnings/WithdrawalRow';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { refreshEarnings, useBalance, useCommissions, useWithdrawals } from '@/hooks/earnings/useEarnings';
import { spacing } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/navigation';

const TABS = [
  { value: 'commissions', label: 'Commission' },
  { value: 'withdrawals', label: 'Withdrawals' },
] as const;

export function EarningsScreen({ navigation, route }: RootScreenProps<'Earnings'>) {
  const tab = route.params?.tab ?? 'commissions';
  const isLargeText = useIsLargeText();
  const balanceQuery = useBalance();
  const listQueries = { commissions: useCommissions(), withdrawals: useWithdrawals() };
  const emptyStates = {
    commissions: {
      illustration: earningsIllustration,
      title: 'No sales yet',
      message: 'Tag what you wear and earn 10% of each sale.',
      secondaryAction: { label: 'Post a look', onPress: () => navigation.navigate('PostComposer') },
    },
    withdrawals: {
      illustration: earningsIllustration,
      title: 'No withdrawals yet',
      message: 'Money that you send to your bank account shows up here.',
    },
  };

  return (
    <Screen title="Earnings">
      <QueryView query={balanceQuery} skeleton={<EarningsSkeleton />}>
        {(balance) => (
          <PaginatedList<Commission | Withdrawal>
            query={listQueries[tab]}
            onRefresh={refreshEarnings}
            gap={isLargeText ? spacing.xl : spacing.md}
            header={
              <Column gap="md" hasPageMargin style={styles.header}>
                <BalanceCard balance={balance} onWithdraw={() => navigation.navigate('Withdrawal')} />
                <UnderlineTabs
                  options={TABS}
                  value={tab}
                  onChange={(newTab) => navigation.setParams({ tab: newTab })}
                />
                {tab === 'commissions' && !!listQueries.commissions.data?.length && (
                  <Text variant="caption" color="textSecondary">
                    {"You earn 10% when someone buys from your looks. It's pending until their return window closes."}
                  </Text>
                )}
              </Column>
            }
            renderItem={(item) =>
              'product' in item ? <CommissionRow commission={item} /> : <WithdrawalRow withdrawal={item} />
            }
            keyExtractor={(item) => item.id}
            skeleton={<SkeletonRows rowCount={3} imageSize={64} />}
            empty={<EmptyState {...emptyStates[tab]} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function EarningsSkeleton() {
  return (
    <Column gap="lg">
      <Column gap="sm" hasPageMargin>
        <Skeleton height={162} />
        <Skeleton height={66} />
      </Column>
      <SkeletonRows rowCount={4} imageSize={64} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
