import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { LargeTitleHeader, Screen, SegmentedControl, spacing } from '../../../design-system';
import { AudienceSection } from '../../audience/components/AudienceSection';
import { IncomeSection } from '../../income/components/IncomeSection';
import { DEFAULT_PERIOD } from '../../income/periods';

const SECTION_OPTIONS = [
  { value: 'income', label: 'Income' },
  { value: 'audience', label: 'Audience' },
];

/** The section and period are route params, so Home's tiles can set them. */
export function InsightsScreen({ navigation, route }) {
  const { section = 'income', period = DEFAULT_PERIOD } = route.params ?? {};
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen hasBottomInset={false}>
      <LargeTitleHeader title="Insights" />
      <SegmentedControl
        label="Insights"
        options={SECTION_OPTIONS}
        value={section}
        onChange={(value) => navigation.setParams({ section: value })}
        style={styles.sections}
      />
      {section === 'income' ? (
        <IncomeSection
          period={period}
          onPeriodChange={(value) => navigation.setParams({ period: value })}
          scrollRef={scrollRef}
        />
      ) : (
        <AudienceSection scrollRef={scrollRef} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
