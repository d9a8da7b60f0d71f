import { StyleSheet, View } from 'react-native';

import appConfig from '../../../../app.json';
import { useRefreshControl } from '../../../components/useRefreshControl';
import {
  Avatar,
  BackHeader,
  Badge,
  Screen,
  ScreenScrollView,
  SectionHeader,
  SegmentedControl,
  spacing,
  Text,
} from '../../../design-system';
import { setAppearance, usePreferencesStore } from '../../../stores/preferences';
import { useUser } from '../../../stores/session';
import { useConnections } from '../../connections/hooks';
import { ConnectionsCard } from '../components/ConnectionsCard';
import { SignOutButton } from '../components/SignOutButton';
import { WorkspaceCard } from '../components/WorkspaceCard';

const ROLE_LABELS = { owner: 'Owner', member: 'Member' };

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function AccountSummary() {
  const { name, email, role } = useUser();

  return (
    <View style={styles.account}>
      <Avatar name={name} tone="accent" size={56} />
      <View style={styles.accountTexts}>
        <Text variant="section" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {email}
        </Text>
      </View>
      <Badge label={ROLE_LABELS[role]} tone="accent" />
    </View>
  );
}

export function SettingsScreen({ navigation }) {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const refreshControl = useRefreshControl(useConnections().refetch);

  return (
    <Screen>
      <BackHeader title="Settings" onBack={navigation.goBack} />
      <ScreenScrollView refreshControl={refreshControl}>
        <AccountSummary />
        <SectionHeader title="Connections" />
        <ConnectionsCard />
        <SectionHeader title="Workspace" />
        <WorkspaceCard />
        <SectionHeader title="Appearance" />
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
        <SignOutButton style={styles.signOut} />
        <Text variant="caption" color="textTertiary" align="center">
          {`Leadlight ${appConfig.version}`}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  accountTexts: { flex: 1 },
  signOut: { marginTop: spacing.xl, marginBottom: spacing.md },
});
