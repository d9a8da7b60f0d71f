import { useWindowDimensions, View } from 'react-native';

import {
  Card,
  createThemedStyles,
  IconTile,
  ListRow,
  Pressable,
  SectionHeader,
  Text,
  useTheme,
} from '../../../design-system';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { sumLeadCounts } from '../../stages/stageCounts';
import { getStageTone } from '../../stages/stageTone';

const MIN_WIDTH_FOR_TWO_COLUMNS = 360;

function StageBreakdown({ stages, onOpenLeads }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_WIDTH_FOR_TWO_COLUMNS;
  const getStageFill = (stage) => ({ backgroundColor: tones[getStageTone(stage)].foreground });

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.bar}>
        {stages
          .filter((stage) => stage.leadCount > 0)
          .map((stage) => (
            <View
              key={stage.id}
              style={[styles.segment, getStageFill(stage), { flexGrow: stage.leadCount }]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {stages.map((stage) => (
          <Pressable
            key={stage.id}
            aria-label={`${stage.name}, ${formatCount(stage.leadCount, 'lead')}`}
            onPress={() => onOpenLeads(stage.id)}
            style={[styles.entry, hasTwoColumns && styles.halfEntry]}
          >
            <View style={[styles.dot, getStageFill(stage)]} />
            <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.name}>
              {stage.name}
            </Text>
            <Text variant="label" weight="bold">
              {formatNumber(stage.leadCount)}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}

export function PipelineCard({ stages, onOpenLeads }) {
  const leadCount = sumLeadCounts(stages);

  return (
    <>
      <SectionHeader title="Pipeline" detail={leadCount > 0 && formatCount(leadCount, 'lead')} />
      {leadCount > 0 ? (
        <StageBreakdown stages={stages} onOpenLeads={onOpenLeads} />
      ) : (
        <Card isPadded={false}>
          <ListRow
            leading={<IconTile icon="account-multiple-outline" size={40} />}
            title="No leads yet"
            subtitle="Comments and DMs will land here."
            numberOfLines={2}
          />
        </Card>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { paddingBottom: spacing.xs },
  bar: { flexDirection: 'row', gap: 3, height: 10, marginBottom: spacing.xs },
  segment: { flexBasis: 6, borderRadius: radii.full },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  entry: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  halfEntry: { width: '47.5%' },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  name: { flex: 1 },
}));
