import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { PagedList } from '../../../components/PagedList';
import { IsSlidingContext, SlidingCell, useRowSlide } from '../../../components/SlidingCell';
import { prependTopSpacer, TOP_SPACER } from '../../../components/topSpacer';
import { Button, createThemedStyles } from '../../../design-system';
import { formatCount } from '../../../utils/numbers';
import { orderStagesForMove } from '../../stages/stageOrder';
import { useLeads } from '../hooks';
import { useVisibleLeads } from '../useVisibleLeads';
import { LeadCard } from './LeadCard';
import { LeadsSkeleton } from './LeadsSkeleton';

// The next card takes the position of a moved one, so a double tap would move both.
const DOUBLE_TAP_INTERVAL_MS = 300;

const getItemType = (item) => (item === TOP_SPACER ? 'spacer' : 'lead');

/** The leads of `stage` that match `filter`. `stages` and the card callbacks must be stable. */
export function LeadList({ stage, stages, filter, selection, empty, onOpen, onMove, onRefresh }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  const lastMoveTimeRef = useRef(0);
  const list = useLeads(stage.id, filter);
  const { rows, heldCount, skipIdleDelay, listProps } = useVisibleLeads(list.data);
  const items = useMemo(() => prependTopSpacer(rows), [rows]);
  const chipStages = useMemo(() => orderStagesForMove(stages, stage), [stages, stage]);
  const { selectedIds, isSelecting, toggleLead } = selection;
  const { isSliding, startSlide } = useRowSlide();
  useScrollToTop(listRef);

  const handleMove = useCallback(
    (lead, destination) => {
      if (Date.now() - lastMoveTimeRef.current > DOUBLE_TAP_INTERVAL_MS) {
        lastMoveTimeRef.current = Date.now();
        startSlide();
        onMove([lead], destination);
      }
    },
    [onMove, startSlide],
  );

  const renderLead = useCallback(
    ({ item: lead }) =>
      lead === TOP_SPACER ? (
        <View style={styles.topSpacer} />
      ) : (
        <LeadCard
          lead={lead}
          chipStages={chipStages}
          isOnline={isOnline}
          isSelecting={isSelecting}
          isSelected={selectedIds.has(lead.id)}
          onOpen={onOpen}
          onMove={handleMove}
          onToggle={toggleLead}
        />
      ),
    [styles, chipStages, isOnline, isSelecting, selectedIds, onOpen, handleMove, toggleLead],
  );

  function showArrivals() {
    skipIdleDelay();
    listRef.current.scrollToOffset({ offset: 0, animated: true });
  }

  return (
    <View style={styles.container}>
      <IsSlidingContext value={isSliding}>
        <PagedList
          ref={listRef}
          aria-label={`Leads in ${stage.name}`}
          list={list}
          data={items}
          getItemType={getItemType}
          CellRendererComponent={SlidingCell}
          renderItem={renderLead}
          skeleton={<LeadsSkeleton />}
          empty={empty}
          errorTitle="Couldn't load your leads"
          onRefresh={onRefresh}
          {...listProps}
        />
      </IsSlidingContext>
      {heldCount > 0 && (
        <Button
          size="small"
          icon="arrow-up"
          label={formatCount(heldCount, 'new lead')}
          style={styles.arrivals}
          onPress={showArrivals}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows, spacing }) => ({
  container: { flex: 1 },
  topSpacer: { height: spacing.md },
  arrivals: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    boxShadow: shadows.floating,
  },
}));
