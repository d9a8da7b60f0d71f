import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../../api/serverClock';
import { QueryStates } from '../../../components/QueryStates';
import { useRefreshControl } from '../../../components/useRefreshControl';
import {
  ChartSkeleton,
  Chip,
  ChipRow,
  EmptyState,
  radii,
  ScreenScrollView,
  SkeletonGroup,
  SkeletonRows,
  spacing,
  Text,
} from '../../../design-system';
import { useWorkspace } from '../../../stores/session';
import { formatTimeAgo } from '../../../utils/dates';
import { NotConnectedState } from '../../connections/components/NotConnectedState';
import { useSocialStatus } from '../../connections/hooks';
import { useAudience, useTopPosts } from '../hooks';
import { METRICS } from '../metrics';
import { MetricCard } from './MetricCard';
import { TopPosts } from './TopPosts';

function AudienceSkeleton() {
  return (
    <SkeletonGroup label="Loading audience" style={styles.skeleton}>
      <ChartSkeleton style={styles.chartSkeleton} />
      <SkeletonRows rowCount={3} leadingRadius={radii.small} />
    </SkeletonGroup>
  );
}

function NoAudienceState() {
  const { socialAccountId } = useWorkspace();
  const socialStatus = useSocialStatus();

  return socialAccountId && socialStatus === 'connected' ? (
    <EmptyState
      illustration="chart"
      title="Fetching your insights"
      message="Your last 90 days on Instagram will appear here in a few minutes."
    />
  ) : (
    <NotConnectedState connection="social" />
  );
}

function MetricCharts({ audience }) {
  const [selectedMetric, setSelectedMetric] = useState(METRICS[0]);
  const now = useNow();

  return (
    <>
      <ChipRow role="tablist" aria-label="Metric" style={styles.chips}>
        {METRICS.map((metric) => (
          <Chip
            key={metric.key}
            role="tab"
            label={metric.label}
            isSelected={metric === selectedMetric}
            onPress={() => setSelectedMetric(metric)}
          />
        ))}
      </ChipRow>
      <MetricCard audience={audience} metric={selectedMetric} />
      {audience.lastSyncedAt && (
        <Text variant="caption" color="textTertiary" align="center" style={styles.syncTime}>
          {`Synced with Instagram ${formatTimeAgo(audience.lastSyncedAt, now)}`}
        </Text>
      )}
    </>
  );
}

export function AudienceSection({ scrollRef }) {
  const [sort, setSort] = useState('views');
  const audienceQuery = useAudience();
  const postsQuery = useTopPosts(sort);
  const refreshControl = useRefreshControl(audienceQuery.refetch, postsQuery.refetch);

  return (
    <ScreenScrollView ref={scrollRef} refreshControl={refreshControl}>
      <QueryStates
        query={audienceQuery}
        skeleton={<AudienceSkeleton />}
        errorTitle="Couldn't load your audience"
      >
        {(audience) =>
          audience.lastSyncedAt || audience.followers.count !== null ? (
            <>
              <MetricCharts audience={audience} />
              <TopPosts query={postsQuery} sort={sort} onSortChange={setSort} />
            </>
          ) : (
            <NoAudienceState />
          )
        }
      </QueryStates>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginTop: spacing.xs },
  chartSkeleton: { marginBottom: spacing.xxl },
  chips: { marginHorizontal: -spacing.gutter, marginBottom: spacing.sm },
  syncTime: { marginTop: spacing.sm },
});
