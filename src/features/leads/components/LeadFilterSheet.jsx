import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryStates } from '../../../components/QueryStates';
import {
  Button,
  Chip,
  ChipWrap,
  SearchField,
  Sheet,
  Skeleton,
  SkeletonGroup,
  spacing,
  Text,
} from '../../../design-system';
import { formatCount } from '../../../utils/numbers';
import { useStages } from '../../stages/hooks';
import { sumLeadCounts } from '../../stages/stageCounts';
import { useTagNames } from '../hooks';
import { countActiveCriteria, NO_FILTER } from '../leadFilter';
import { LEAD_SOURCES } from '../leadSources';

const MAX_VISIBLE_TAG_COUNT = 12;
const MAX_SEARCH_LENGTH = 100;

const SOURCE_OPTIONS = Object.entries(LEAD_SOURCES).map(([value, source]) => ({
  value,
  ...source,
}));

/** At most one of `options` is selected. Pressing the selected one clears it. */
function FilterChips({ options, value, onChange }) {
  return (
    <ChipWrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value === value ? undefined : option.value)}
        />
      ))}
    </ChipWrap>
  );
}

function FilterSection({ title, children }) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {children}
    </View>
  );
}

function TagFilter({ value, onChange }) {
  const [searchText, setSearchText] = useState(null);
  const tagsQuery = useTagNames(searchText ?? '');
  const isSearchable = searchText !== null || tagsQuery.data?.length > MAX_VISIBLE_TAG_COUNT;

  function listOptions(tagNames) {
    const visibleNames = tagNames.slice(0, MAX_VISIBLE_TAG_COUNT);
    const names = !value || visibleNames.includes(value) ? visibleNames : [value, ...visibleNames];
    return names.map((name) => ({ value: name, label: name }));
  }

  return (
    <FilterSection title="Tag">
      {isSearchable && (
        <SearchField
          label="Search tags"
          value={searchText ?? ''}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={setSearchText}
        />
      )}
      <QueryStates
        isCompact
        query={tagsQuery}
        errorTitle="Couldn't load your tags"
        skeleton={
          <SkeletonGroup label="Loading tags">
            <Skeleton width="70%" height={34} style={styles.skeleton} />
          </SkeletonGroup>
        }
        empty={
          <Text variant="secondary" color="textTertiary">
            {searchText ? 'No tag matches that.' : 'No tags yet. Open a lead to add one.'}
          </Text>
        }
      >
        {(tagNames) => (
          <FilterChips options={listOptions(tagNames)} value={value} onChange={onChange} />
        )}
      </QueryStates>
    </FilterSection>
  );
}

function FilterActions({ filter, onClear, onDone }) {
  const { data: stages } = useStages(filter);

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label="Clear"
        disabled={countActiveCriteria(filter) === 0}
        onPress={onClear}
      />
      <Button
        label={stages ? `Show ${formatCount(sumLeadCounts(stages), 'lead')}` : 'Show leads'}
        style={styles.doneButton}
        onPress={onDone}
      />
    </View>
  );
}

/** Every choice applies at once, so the list behind the sheet previews it. */
export function LeadFilterSheet({ isOpen, filter, onChange, onClose }) {
  return (
    <Sheet isOpen={isOpen} title="Filter leads" onClose={onClose}>
      <FilterSection title="Source">
        <FilterChips
          options={SOURCE_OPTIONS}
          value={filter.source}
          onChange={(source) => onChange({ ...filter, source })}
        />
      </FilterSection>
      <TagFilter value={filter.tag} onChange={(tag) => onChange({ ...filter, tag })} />
      <FilterActions filter={filter} onClear={() => onChange(NO_FILTER)} onDone={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  skeleton: { marginVertical: 5 },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  doneButton: { flex: 1 },
});
