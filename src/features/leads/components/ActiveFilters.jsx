import { Chip, ChipRow } from '../../../design-system';
import { LEAD_SOURCES } from '../leadSources';

/** A chip for each active criterion of `filter`. Pressing one removes that criterion. */
export function ActiveFilters({ filter, onChange }) {
  const chips = [
    filter.source && { criterion: 'source', ...LEAD_SOURCES[filter.source] },
    filter.tag && { criterion: 'tag', label: filter.tag, icon: 'tag-outline' },
  ].filter(Boolean);

  return (
    chips.length > 0 && (
      <ChipRow>
        {chips.map(({ criterion, label, icon }) => (
          <Chip
            key={criterion}
            tone="accent"
            label={label}
            aria-label={`Remove filter ${label}`}
            icon={icon}
            trailingIcon="close"
            onPress={() => onChange({ ...filter, [criterion]: undefined })}
          />
        ))}
      </ChipRow>
    )
  );
}
