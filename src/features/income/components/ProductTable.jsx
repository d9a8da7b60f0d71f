import { useWindowDimensions, View } from 'react-native';

import {
  Card,
  createThemedStyles,
  Divider,
  EmptyState,
  Pressable,
  SectionHeader,
  Text,
} from '../../../design-system';
import { useWorkspace } from '../../../stores/session';
import { formatMoney } from '../../../utils/money';
import { formatCount } from '../../../utils/numbers';

const AMOUNT_CHARACTER_WIDTH = 7.4;
const HORIZONTAL_INSET = 66;

function listAmountCells({ grossMinor, feeMinor, taxMinor, refundMinor }, workspace) {
  return [
    { label: 'Gross', amount: formatMoney(grossMinor, workspace) },
    { label: 'Fees', amount: formatMoney(-feeMinor, workspace) },
    { label: 'Tax', amount: formatMoney(-taxMinor, workspace) },
    { label: 'Refunds', amount: formatMoney(-refundMinor, workspace) },
  ];
}

/** The totals are the longest amounts, so they decide between four columns and two. */
function useHasFourColumns(totalCells) {
  const { width, fontScale } = useWindowDimensions();
  const longestLength = Math.max(...totalCells.map((cell) => cell.amount.length));
  return 4 * longestLength * AMOUNT_CHARACTER_WIDTH * fontScale <= width - HORIZONTAL_INSET;
}

function AmountsRow({ name, amounts, hasFourColumns, onPress, style }) {
  const styles = useStyles();
  const workspace = useWorkspace();
  const cells = listAmountCells(amounts, workspace);
  const net = formatMoney(amounts.netMinor, workspace);
  const orderCount = formatCount(amounts.orderCount, 'order');
  const cellDescriptions = cells.map((cell) => `${cell.label} ${cell.amount}`);

  return (
    <Pressable
      aria-label={[name, `Net ${net}`, orderCount, ...cellDescriptions].join(', ')}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="name" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {orderCount}
          </Text>
        </View>
        <View style={styles.net}>
          <Text variant="figureSmall" color={amounts.netMinor < 0 ? 'danger' : 'textPrimary'}>
            {net}
          </Text>
          <Text variant="caption" color="textSecondary">
            Net
          </Text>
        </View>
      </View>
      <View style={styles.cells}>
        {cells.map(({ label, amount }) => (
          <View key={label} style={hasFourColumns ? styles.quarterCell : styles.halfCell}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="caption" weight="semibold">
              {amount}
            </Text>
          </View>
        ))}
      </View>
    </Pressable>
  );
}

/** `onOpenOrders` receives a product's ID, or nothing for all products. */
export function ProductTable({ income, onOpenOrders }) {
  const styles = useStyles();
  const hasFourColumns = useHasFourColumns(listAmountCells(income, useWorkspace()));

  if (income.products.length === 0) {
    return (
      <>
        <SectionHeader title="Products" />
        <Card>
          <EmptyState
            isCompact
            illustration="orders"
            title="No orders in this period"
            message="Try a longer period, or share your sales page in a story."
          />
        </Card>
      </>
    );
  }
  return (
    <>
      <SectionHeader title="Products" actionLabel="Orders" onAction={() => onOpenOrders()} />
      <Card isPadded={false}>
        {income.products.map((product, index) => (
          <View key={product.id}>
            {index > 0 && <Divider isInset />}
            <AmountsRow
              name={product.name}
              amounts={product}
              hasFourColumns={hasFourColumns}
              onPress={() => onOpenOrders(product.id)}
            />
          </View>
        ))}
        <AmountsRow
          name="Total"
          amounts={income}
          hasFourColumns={hasFourColumns}
          onPress={() => onOpenOrders()}
          style={styles.total}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  total: { backgroundColor: colors.accentTint },
  heading: { flexDirection: 'row', gap: spacing.md },
  names: { flex: 1, gap: spacing.xxs },
  net: { alignItems: 'flex-end' },
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  quarterCell: { width: '25%' },
  halfCell: { width: '50%' },
}));
