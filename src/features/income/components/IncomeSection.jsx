import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { QueryStates } from '../../../components/QueryStates';
import { useRefreshControl } from '../../../components/useRefreshControl';
import {
  ChartSkeleton,
  radii,
  ScreenScrollView,
  SectionHeader,
  SkeletonGroup,
  SkeletonRows,
  spacing,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { useWorkspace } from '../../../stores/session';
import { NotConnectedState } from '../../connections/components/NotConnectedState';
import { useAttribution, useIncome } from '../hooks';
import { AttributionCard } from './AttributionCard';
import { FunnelCard } from './FunnelCard';
import { NetIncomeCard } from './NetIncomeCard';
import { PeriodPicker } from './PeriodPicker';
import { ProductTable } from './ProductTable';

function IncomeSkeleton() {
  return (
    <SkeletonGroup label="Loading income">
      <ChartSkeleton style={styles.chartSkeleton} />
      <SkeletonRows rowCount={3} leadingRadius={radii.small} />
    </SkeletonGroup>
  );
}

function AttributionSkeleton() {
  return (
    <SkeletonGroup label="Loading what earned it">
      <SkeletonRows rowCount={4} leadingRadius={radii.small} />
    </SkeletonGroup>
  );
}

export function IncomeSection({ period, onPeriodChange, scrollRef }) {
  const navigation = useNavigation();
  const { shopConnected } = useWorkspace();
  const incomeQuery = useIncome(period);
  const attributionQuery = useAttribution(period);
  const refreshControl = useRefreshControl(incomeQuery.refetch, attributionQuery.refetch);

  function openOrders(productId) {
    navigation.navigate(ROUTES.ORDERS, { period, productId });
  }

  return (
    <ScreenScrollView ref={scrollRef} refreshControl={refreshControl}>
      {shopConnected ? (
        <>
          <PeriodPicker period={period} onChange={onPeriodChange} />
          <QueryStates
            query={incomeQuery}
            skeleton={<IncomeSkeleton />}
            errorTitle="Couldn't load your income"
          >
            {(income) => (
              <>
                <NetIncomeCard income={income} period={period} />
                <ProductTable income={income} onOpenOrders={openOrders} />
                <FunnelCard funnel={income.funnel} />
                <SectionHeader title="What earned it" />
                <QueryStates
                  query={attributionQuery}
                  skeleton={<AttributionSkeleton />}
                  errorTitle="Couldn't load what earned it"
                >
                  {(attribution) => <AttributionCard attribution={attribution} />}
                </QueryStates>
              </>
            )}
          </QueryStates>
        </>
      ) : (
        <NotConnectedState connection="shop" />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ chartSkeleton: { marginBottom: spacing.xxl } });
