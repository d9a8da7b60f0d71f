import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useIsOnline } from '../../../api/connectivity';
import { useServices } from '../../../app/services';
import { ActionSheet, Button, createThemedStyles, spacing, Text } from '../../../design-system';
import { moveStageId, sortStagesByIds } from '../stageOrder';
import { countCustomStages, MAX_CUSTOM_STAGE_COUNT, STAGE_ERROR_MESSAGES } from '../stageRules';
import { useReorderStages } from '../useStageMutations';
import { DeleteStageSheet } from './DeleteStageSheet';
import { StageNameSheet } from './StageNameSheet';
import { StageRow } from './StageRow';

function AddStageFooter({ customStageCount, isOnline, onAdd }) {
  const styles = useStyles();
  const isAtLimit = customStageCount >= MAX_CUSTOM_STAGE_COUNT;
  const limitText = isAtLimit
    ? STAGE_ERROR_MESSAGES.too_many_stages
    : `${customStageCount} of ${MAX_CUSTOM_STAGE_COUNT} custom stages`;

  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textSecondary" align="center">
        {isOnline ? limitText : "You can edit stages when you're back online."}
      </Text>
      <Button label="Add stage" icon="plus" disabled={isAtLimit || !isOnline} onPress={onAdd} />
    </View>
  );
}

export function StageEditor({ savedStages }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { haptics } = useServices();
  const scrollViewRef = useAnimatedRef();
  const reorder = useReorderStages();
  const [sheet, setSheet] = useState(null);
  const stages = reorder.isPending ? sortStagesByIds(savedStages, reorder.variables) : savedStages;
  const sheetStage = stages.find((stage) => stage.id === sheet?.stageId);
  const closeSheet = () => setSheet(null);

  function moveStage(fromIndex, toIndex) {
    if (fromIndex !== toIndex) {
      haptics.playImpact();
      reorder.mutate(moveStageId(stages, fromIndex, toIndex));
    }
  }

  function listActions({ id: stageId }) {
    const index = stages.findIndex((stage) => stage.id === stageId);
    return [
      {
        label: 'Rename',
        icon: 'pencil-outline',
        onPress: () => setSheet({ name: 'rename', stageId }),
      },
      index > 0 && {
        label: 'Move up',
        icon: 'arrow-up',
        onPress: () => moveStage(index, index - 1),
      },
      index < stages.length - 1 && {
        label: 'Move down',
        icon: 'arrow-down',
        onPress: () => moveStage(index, index + 1),
      },
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => setSheet({ name: 'delete', stageId }),
      },
    ].filter(Boolean);
  }

  return (
    <>
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <Text variant="secondary" color="textSecondary">
          Leads advance through the automatic stages by themselves, never backwards. Drag your own
          stages anywhere.
        </Text>
        <Sortable.Grid
          customHandle
          data={stages}
          rowGap={spacing.sm}
          sortEnabled={isOnline}
          scrollableRef={scrollViewRef}
          dragActivationDelay={0}
          activeItemScale={1.03}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          overDrag="vertical"
          onDragStart={() => haptics.playSelection()}
          onDragEnd={({ fromIndex, toIndex }) => moveStage(fromIndex, toIndex)}
          renderItem={({ item: stage }) => (
            <StageRow
              stage={stage}
              actions={listActions(stage)}
              isEditable={isOnline}
              onPress={() => setSheet({ name: 'actions', stageId: stage.id })}
            />
          )}
        />
      </Animated.ScrollView>
      <AddStageFooter
        customStageCount={countCustomStages(stages)}
        isOnline={isOnline}
        onAdd={() => setSheet({ name: 'add' })}
      />
      {sheet?.name === 'add' && <StageNameSheet onClose={closeSheet} />}
      {sheetStage && (
        <>
          <ActionSheet
            isOpen={sheet.name === 'actions'}
            title={sheetStage.name}
            actions={listActions(sheetStage)}
            onClose={closeSheet}
          />
          {sheet.name === 'rename' && <StageNameSheet stage={sheetStage} onClose={closeSheet} />}
          {sheet.name === 'delete' && (
            <DeleteStageSheet stage={sheetStage} stages={stages} onClose={closeSheet} />
          )}
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
