import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PagedList } from '../../../components/PagedList';
import {
  BackHeader,
  Chip,
  ChipRow,
  EmptyState,
  Screen,
  SkeletonGroup,
  SkeletonRows,
  spacing,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { useWorkspace } from '../../../stores/session';
import { formatDayLabel } from '../../../utils/dates';
import { formatRoundedMoney } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';
import { OrderRow } from '../components/OrderRow';
import { ProductChip, SelectChip } from '../components/SelectChip';
import { useIncome, useOrders } from '../hooks';
import { markDayBoundaries, omitOrdersBefore } from '../orderRows';
import { PERIOD_OPTIONS, PERIODS } from '../periods';

// At the top of the list, a new order appears on screen instead of above it.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: spacing.lg };
const NO_REFINEMENT = { productId: null, isNotDownloaded: false };

/** Income has no totals by download status, so that filter has no summary. */
function describeTotals(income, { period, productId, isNotDownloaded }, workspace) {
  const totals = productId ? income?.products.find((product) => product.id === productId) : income;
  return totals && !isNotDownloaded
    ? `${formatCount(totals.orderCount, 'order')} · ${formatRoundedMoney(totals.netMinor, workspace)} net`
    : PERIODS[period].label;
}

function NoOrdersState({ isRefined, onClearFilters }) {
  return (
    <EmptyState
      illustration="orders"
      title="No orders in this period"
      message={
        isRefined
          ? 'Nothing matches the selected filters.'
          : 'New orders from your shop appear here as they are paid.'
      }
      actionLabel={isRefined && 'Clear filters'}
      onAction={onClearFilters}
    />
  );
}

export function OrdersScreen({ navigation, route }) {
  const { period, productId = null } = route.params;
  const workspace = useWorkspace();
  const insets = useSafeAreaInsets();
  const [filter, setFilter] = useState({ ...NO_REFINEMENT, period, productId });
  const orders = useOrders(filter);
  const { data: income, refetch: refetchIncome } = useIncome(filter.period);
  const startDate = income?.days[0].date;
  const rows = useMemo(
    () => markDayBoundaries(omitOrdersBefore(orders.data ?? [], startDate)),
    [orders.data, startDate],
  );
  // The last day of a period is today in the workspace's time zone.
  const today = income?.days[income.days.length - 1].date;

  const updateFilter = (changes) => setFilter({ ...filter, ...changes });
  const openContact = useCallback(
    (contactId) => navigation.navigate(ROUTES.CONTACT, { contactId }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item: { order, isFirstOfDay, isLastOfDay } }) => (
      <OrderRow
        order={order}
        dayLabel={isFirstOfDay ? formatDayLabel(order.paidOn, today) : null}
        isLastOfDay={isLastOfDay}
        onOpenContact={openContact}
      />
    ),
    [today, openContact],
  );

  return (
    <Screen hasBottomInset={false}>
      <BackHeader
        title="Orders"
        subtitle={describeTotals(income, filter, workspace)}
        onBack={() => navigation.goBack()}
      />
      <ChipRow>
        <SelectChip
          title="Period"
          options={PERIOD_OPTIONS}
          value={filter.period}
          onSelect={(value) => updateFilter({ period: value })}
        />
        <ProductChip
          products={income?.products ?? []}
          productId={filter.productId}
          onSelect={(value) => updateFilter({ productId: value })}
        />
        <Chip
          label="Not downloaded"
          isSelected={filter.isNotDownloaded}
          onPress={() => updateFilter({ isNotDownloaded: !filter.isNotDownloaded })}
        />
      </ChipRow>
      <PagedList
        key={Object.values(filter).join()}
        list={orders}
        data={rows}
        renderItem={renderRow}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onRefresh={refetchIncome}
        errorTitle="Couldn't load your orders"
        skeleton={
          <SkeletonGroup label="Loading orders" style={styles.skeleton}>
            <SkeletonRows rowCount={8} />
          </SkeletonGroup>
        }
        empty={
          <NoOrdersState
            isRefined={Boolean(filter.productId) || filter.isNotDownloaded}
            onClearFilters={() => updateFilter(NO_REFINEMENT)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { marginTop: spacing.lg } });
