import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

function OptionRow({ option, ...rowProps }) {
  const tone = option.isDestructive ? 'danger' : option.tone;

  return (
    <ListRow
      title={option.label}
      titleColor={option.isDestructive ? 'danger' : 'textPrimary'}
      subtitle={option.description}
      numberOfLines={2}
      leading={option.icon && <IconTile icon={option.icon} tone={tone} size={36} />}
      disabled={option.disabled}
      {...rowProps}
    />
  );
}

/** A single choice among `options`. Choosing one closes the sheet. */
export function OptionSheet({ options, value, onSelect, onClose, ...sheetProps }) {
  return (
    <Sheet isPadded={false} onClose={onClose} {...sheetProps}>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          option={option}
          role="radio"
          aria-checked={option.value === value}
          trailing={
            option.value === value ? (
              <Icon name="check-circle" size={22} color="accent" />
            ) : (
              <Icon name="circle-outline" size={22} color="borderStrong" />
            )
          }
          onPress={() => {
            onClose();
            onSelect(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}

/** A menu of `actions`. Choosing one closes the sheet, then calls its `onPress`. */
export function ActionSheet({ actions, onClose, ...sheetProps }) {
  return (
    <Sheet isPadded={false} onClose={onClose} {...sheetProps}>
      {actions.map((action) => (
        <OptionRow
          key={action.label}
          option={action}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
