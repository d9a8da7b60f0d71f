import { useState } from 'react';

import { Card, Divider, Icon, IconTile, ListRow } from '../../../design-system';
import { useUser, useWorkspace } from '../../../stores/session';
import { useOpenConsole } from '../../connections/hooks';
import { RenameWorkspaceSheet } from './RenameWorkspaceSheet';

const MAX_LINE_COUNT = 3;

export function WorkspaceCard() {
  const isOwner = useUser().role === 'owner';
  const { name, timeZone, currency } = useWorkspace();
  const openConsole = useOpenConsole();
  const [isRenaming, setIsRenaming] = useState(false);

  const nameRowProps = isOwner
    ? {
        'aria-label': `Rename workspace, ${name}`,
        subtitle: `${timeZone.replaceAll('_', ' ')} · ${currency}`,
        trailing: <Icon name="pencil-outline" size={18} color="textTertiary" />,
        onPress: () => setIsRenaming(true),
      }
    : {
        subtitle: 'Only the owner can change this',
        trailing: <Icon name="lock-outline" size={18} color="textTertiary" />,
      };

  return (
    <Card isPadded={false}>
      <ListRow
        title={name}
        numberOfLines={MAX_LINE_COUNT}
        leading={<IconTile icon="briefcase-outline" tone="accent" size={36} />}
        {...nameRowProps}
      />
      <Divider isInset />
      <ListRow
        role="link"
        title="Open the web version"
        subtitle="Automations, team and passkeys"
        numberOfLines={MAX_LINE_COUNT}
        leading={<IconTile icon="web" tone="info" size={36} />}
        trailing={<Icon name="open-in-new" size={18} color="textTertiary" />}
        onPress={openConsole}
      />
      {isRenaming && (
        <RenameWorkspaceSheet currentName={name} onClose={() => setIsRenaming(false)} />
      )}
    </Card>
  );
}
