import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../api/serverClock';
import { QueryStates } from '../../../components/QueryStates';
import {
  Badge,
  Card,
  Divider,
  Icon,
  IconTile,
  Notice,
  Pressable,
  SkeletonGroup,
  SkeletonRows,
  spacing,
  Text,
} from '../../../design-system';
import { useConnections, useOpenConsole } from '../../connections/hooks';
import { summarizeShopConnection, summarizeSocialConnection } from '../connectionSummary';

function ConnectionsSkeleton() {
  return (
    <SkeletonGroup label="Loading connections" style={styles.skeleton}>
      <SkeletonRows rowCount={2} leadingRadius={10} />
    </SkeletonGroup>
  );
}

function ConnectionRow({ title, icon, tone, summary: { status, details, problem } }) {
  const openConsole = useOpenConsole();

  return (
    <>
      <Pressable role="link" onPress={openConsole} style={styles.row}>
        <IconTile icon={icon} tone={tone} size={36} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="name">{title}</Text>
            <Badge {...status} />
          </View>
          {details.map((detail) => (
            <Text key={detail} variant="secondary" color="textSecondary">
              {detail}
            </Text>
          ))}
        </View>
        <Icon name="open-in-new" size={18} color="textTertiary" />
      </Pressable>
      {Boolean(problem) && <Notice tone="warning" message={problem} style={styles.problem} />}
    </>
  );
}

export function ConnectionsCard() {
  const connections = useConnections();
  const now = useNow();

  return (
    <Card isPadded={false}>
      <QueryStates
        query={connections}
        skeleton={<ConnectionsSkeleton />}
        errorTitle="Couldn't load your connections"
        isCompact
      >
        {({ social, shop }) => (
          <>
            <ConnectionRow
              title="Instagram"
              icon="instagram"
              tone="pink"
              summary={summarizeSocialConnection(social, now)}
            />
            <Divider isInset />
            <ConnectionRow
              title="Shop"
              icon="shopping-outline"
              tone="success"
              summary={summarizeShopConnection(shop, now)}
            />
          </>
        )}
      </QueryStates>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  // The card clips the rows' own border.
  skeleton: { margin: -1 },
  texts: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  problem: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
