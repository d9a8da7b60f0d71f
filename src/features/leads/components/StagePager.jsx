import { useCallback, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

/**
 * One page per stage, changed by a horizontal swipe. It is a native paging scroll view, so a swipe
 * that starts on a nested chip row scrolls that row. Only the selected page and its neighbours are
 * mounted.
 */
export function StagePager({ stages, selectedIndex, isSwipeEnabled, onSelect, renderPage }) {
  const scrollViewRef = useRef(null);
  const scrolledIndexRef = useRef(0);
  const windowWidth = useWindowDimensions().width;
  const [pageSize, setPageSize] = useState({ width: windowWidth });

  const scrollToSelectedPage = useCallback(() => {
    scrolledIndexRef.current = selectedIndex;
    scrollViewRef.current.scrollTo({ x: selectedIndex * pageSize.width, animated: false });
  }, [selectedIndex, pageSize.width]);

  useEffect(() => {
    // A swipe selects its page halfway and must finish by itself.
    if (scrolledIndexRef.current !== selectedIndex) {
      scrollToSelectedPage();
    }
  }, [selectedIndex, scrollToSelectedPage]);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen can report an empty layout.
    if (layout.width > 0) {
      setPageSize({ width: layout.width, height: layout.height });
    }
  }

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const isResizing = Math.abs(layoutMeasurement.width - pageSize.width) > 1;
    const index = Math.round(contentOffset.x / pageSize.width);
    if (!isResizing && index !== scrolledIndexRef.current && stages[index]) {
      scrolledIndexRef.current = index;
      onSelect(stages[index].id);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollsToTop={false}
      scrollEnabled={isSwipeEnabled}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      style={styles.pager}
      onLayout={handleLayout}
      onContentSizeChange={scrollToSelectedPage}
      onScroll={handleScroll}
    >
      {stages.map((stage, index) => (
        <View key={stage.id} aria-hidden={index !== selectedIndex} style={pageSize}>
          {Math.abs(index - selectedIndex) <= 1 && renderPage(stage)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
