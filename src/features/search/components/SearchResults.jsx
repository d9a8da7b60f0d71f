import { useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PagedList } from '../../../components/PagedList';
import { EmptyState, SectionHeader, spacing, useTheme } from '../../../design-system';
import { SearchResultRow } from './SearchResultRow';

// Anchoring to a row would scroll to it when the next results contain it too.
const SCROLL_POSITION_OPTIONS = { disabled: true };

function NoResults({ resultText }) {
  return resultText ? (
    <EmptyState
      illustration="search"
      title="No one found"
      message={`No handle, name or email matches “${resultText}”. Check the spelling or try fewer letters.`}
    />
  ) : (
    <EmptyState
      illustration="leads"
      title="No contacts yet"
      message="People show up here when they comment a keyword, send a DM, sign up or buy."
    />
  );
}

/** `search` is the result of `useContactSearch`. */
export function SearchResults({ search }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const { data: rows, resultText } = search;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resultText]);

  if (!rows && search.isPaused) {
    return (
      <EmptyState
        illustration="offline"
        title="Search needs a connection"
        message="Results will load when you're back online."
      />
    );
  }
  return (
    <PagedList
      ref={listRef}
      list={search}
      errorTitle="Couldn't search"
      empty={<NoResults resultText={resultText} />}
      renderItem={({ item, index }) => (
        <SearchResultRow contact={item} isFirst={index === 0} isLast={item === rows?.at(-1)} />
      )}
      ListHeaderComponent={
        (rows ? rows.length > 0 : !search.error) && (
          <SectionHeader title={resultText ? 'Results' : 'Recently active'} style={styles.header}>
            {search.isLoadingResults && (
              <ActivityIndicator aria-label="Searching" color={colors.accent} />
            )}
          </SectionHeader>
        )
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 0 },
});
