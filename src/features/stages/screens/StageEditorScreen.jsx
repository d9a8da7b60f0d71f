import { StyleSheet } from 'react-native';

import { QueryStates } from '../../../components/QueryStates';
import {
  BackHeader,
  radii,
  Screen,
  SkeletonGroup,
  SkeletonRows,
  spacing,
} from '../../../design-system';
import { StageEditor } from '../components/StageEditor';
import { useStages } from '../hooks';

export function StageEditorScreen({ navigation }) {
  const stagesQuery = useStages();

  return (
    <Screen>
      <BackHeader title="Stages" onBack={navigation.goBack} />
      <QueryStates
        query={stagesQuery}
        errorTitle="Couldn't load your stages"
        skeleton={
          <SkeletonGroup style={styles.skeleton}>
            <SkeletonRows rowCount={5} leadingRadius={radii.control} />
          </SkeletonGroup>
        }
      >
        {(stages) => <StageEditor savedStages={stages} />}
      </QueryStates>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.gutter } });
