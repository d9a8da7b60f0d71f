import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, SegmentedControl, spacing } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';
import { useAwaitingReplyCount } from '../hooks/conversations';

const TAB_OPTIONS = [
  { value: 'all', label: 'Open' },
  { value: 'archived', label: 'Archived' },
];

/** `filterName` is a key of `CONVERSATION_FILTERS`. The chips narrow the Open tab only. */
export function InboxFilters({ filterName, onChange }) {
  const awaitingCount = useAwaitingReplyCount();
  const isArchived = filterName === 'archived';
  const countSuffix = awaitingCount > 0 ? ` · ${formatNumber(awaitingCount)}` : '';
  const chips = [
    { value: 'all', label: 'All' },
    { value: 'awaitingReply', label: `Awaiting reply${countSuffix}` },
    { value: 'automated', label: 'Automated' },
  ];

  return (
    <View style={[styles.filters, isArchived && styles.withoutChips]}>
      <SegmentedControl
        label="Conversations"
        options={TAB_OPTIONS}
        value={isArchived ? 'archived' : 'all'}
        onChange={onChange}
        style={styles.tabs}
      />
      {!isArchived && (
        <ChipRow>
          {chips.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === filterName}
              onPress={() => onChange(value)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs },
  withoutChips: { paddingBottom: spacing.sm },
  tabs: { marginHorizontal: spacing.gutter },
});
