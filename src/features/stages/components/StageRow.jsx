import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card, Icon, IconTile, ListRow, spacing } from '../../../design-system';
import { formatCount } from '../../../utils/numbers';
import { getStageIcon } from '../stageIcon';
import { getStageTone } from '../stageTone';

/**
 * A system stage is static. A custom stage has a drag handle, calls `onPress`, and offers `actions`,
 * each `{label, onPress}`, to screen readers.
 */
export function StageRow({ stage, actions, isEditable, onPress }) {
  const isCustom = !stage.systemKey;
  const leadCountLabel = formatCount(stage.leadCount, 'lead');
  const subtitle = isCustom ? leadCountLabel : `${leadCountLabel} · Automatic`;
  const customStageProps = isCustom && {
    onPress,
    disabled: !isEditable,
    trailing: <Icon name="dots-horizontal" color="textSecondary" />,
    accessibilityActions: isEditable ? actions.map(({ label }) => ({ name: label, label })) : [],
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        accessible
        aria-label={`${stage.name}, ${subtitle}`}
        title={stage.name}
        subtitle={subtitle}
        numberOfLines={2}
        leading={<IconTile icon={getStageIcon(stage)} tone={getStageTone(stage)} size={40} />}
        style={styles.row}
        {...customStageProps}
      />
      <Sortable.Handle mode={isCustom ? 'draggable' : 'non-draggable'} style={styles.handle}>
        <View aria-hidden testID={`stage-handle-${stage.name}`}>
          <Icon
            name={isCustom ? 'drag-horizontal-variant' : 'lock-outline'}
            size={isCustom ? 24 : 18}
            color={isCustom && isEditable ? 'textPrimary' : 'textTertiary'}
          />
        </View>
      </Sortable.Handle>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  row: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.sm },
  handle: { width: 52, alignItems: 'center', justifyContent: 'center' },
});
