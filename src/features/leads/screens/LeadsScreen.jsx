import { useCallback, useEffect, useState } from 'react';

import { QueryStates } from '../../../components/QueryStates';
import { SearchButton } from '../../../components/SearchButton';
import { IconButton, LargeTitleHeader, Screen } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { useRefetchStages, useStageDefinitions } from '../../stages/hooks';
import { ActiveFilters } from '../components/ActiveFilters';
import { LeadFilterSheet } from '../components/LeadFilterSheet';
import { LeadList } from '../components/LeadList';
import { LeadsEmptyState } from '../components/LeadsEmptyState';
import { LeadsSkeleton } from '../components/LeadsSkeleton';
import { SelectionHeader } from '../components/SelectionHeader';
import { StagePager } from '../components/StagePager';
import { StageTabs } from '../components/StageTabs';
import { countActiveCriteria, NO_FILTER } from '../leadFilter';
import { useLeadSelection } from '../useLeadSelection';
import { useMoveLeads } from '../useMoveLeads';

function LeadsHeader({ navigation, filter, onOpenFilter }) {
  return (
    <LargeTitleHeader
      title="Leads"
      actions={
        <>
          <SearchButton />
          <IconButton
            icon="filter-variant"
            label="Filter"
            badgeCount={countActiveCriteria(filter)}
            onPress={onOpenFilter}
          />
          <IconButton
            icon="tune"
            label="Edit stages"
            onPress={() => navigation.navigate(ROUTES.STAGE_EDITOR)}
          />
        </>
      }
    />
  );
}

export function LeadsScreen({ navigation, route }) {
  const requestedStageId = route.params?.stageId;
  const [stageId, setStageId] = useState(requestedStageId);
  const [filter, setFilter] = useState(NO_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const stagesQuery = useStageDefinitions();
  const refetchStages = useRefetchStages();
  const moveLeads = useMoveLeads();
  const selection = useLeadSelection();
  const { clearSelection } = selection;
  const selectedStage =
    stagesQuery.data?.find((stage) => stage.id === stageId) ?? stagesQuery.data?.[0];

  const selectStage = useCallback(
    (selectedId) => {
      clearSelection();
      setStageId(selectedId);
    },
    [clearSelection],
  );

  const openContact = useCallback(
    ({ contactId }) => navigation.navigate(ROUTES.CONTACT, { contactId }),
    [navigation],
  );

  // The param is consumed, so that requesting the same stage again has an effect.
  useEffect(() => {
    if (requestedStageId) {
      selectStage(requestedStageId);
      setFilter(NO_FILTER);
      navigation.setParams({ stageId: undefined });
    }
  }, [requestedStageId, selectStage, navigation]);

  function renderPage(stage) {
    return (
      <LeadList
        key={`${filter.source}:${filter.tag}`}
        stage={stage}
        stages={stagesQuery.data}
        filter={filter}
        selection={selection}
        onOpen={openContact}
        onMove={moveLeads}
        onRefresh={refetchStages}
        empty={
          <LeadsEmptyState
            stage={stage}
            filter={filter}
            onSelectStage={selectStage}
            onClearFilter={() => setFilter(NO_FILTER)}
          />
        }
      />
    );
  }

  return (
    <Screen hasBottomInset={false}>
      {selection.isSelecting ? (
        <SelectionHeader
          stageId={selectedStage.id}
          filter={filter}
          selection={selection}
          onMove={moveLeads}
        />
      ) : (
        <LeadsHeader
          navigation={navigation}
          filter={filter}
          onOpenFilter={() => setIsFilterOpen(true)}
        />
      )}
      <ActiveFilters filter={filter} onChange={setFilter} />
      <QueryStates
        query={stagesQuery}
        skeleton={<LeadsSkeleton hasTabs />}
        errorTitle="Couldn't load your leads"
      >
        {(stages) => (
          <>
            <StageTabs
              stages={stages}
              filter={filter}
              selectedStageId={selectedStage.id}
              onSelect={selectStage}
            />
            <StagePager
              stages={stages}
              selectedIndex={stages.indexOf(selectedStage)}
              isSwipeEnabled={!selection.isSelecting}
              onSelect={selectStage}
              renderPage={renderPage}
            />
          </>
        )}
      </QueryStates>
      <LeadFilterSheet
        isOpen={isFilterOpen}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsFilterOpen(false)}
      />
    </Screen>
  );
}
