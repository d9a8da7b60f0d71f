import { useState } from 'react';

import { Chip, OptionSheet } from '../../../design-system';

/** A chip that shows the selected option and opens a sheet to change it. */
export function SelectChip({ title, options, value, onSelect, ...chipProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;

  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        {...chipProps}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onSelect={onSelect}
      />
    </>
  );
}

/** A null `productId` selects all products. */
export function ProductChip({ products, productId, ...selectProps }) {
  const options = [
    { value: null, label: 'All products' },
    ...products.map((product) => ({ value: product.id, label: product.name })),
  ];

  return (
    <SelectChip
      title="Product"
      options={options}
      value={productId}
      tone={productId ? 'accent' : 'neutral'}
      {...selectProps}
    />
  );
}
