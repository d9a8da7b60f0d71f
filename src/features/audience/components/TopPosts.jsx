import { StyleSheet } from 'react-native';

import { QueryStates } from '../../../components/QueryStates';
import {
  Card,
  EmptyState,
  GroupedRow,
  radii,
  SectionHeader,
  SegmentedControl,
  SkeletonGroup,
  SkeletonRows,
  spacing,
} from '../../../design-system';
import { PostRow } from './PostRow';

const SORT_OPTIONS = [
  { value: 'views', label: 'Views' },
  { value: 'reach', label: 'Reach' },
  { value: 'saves', label: 'Saves' },
  { value: 'shares', label: 'Shares' },
];

// Longer than the viewport's remainder, so the page keeps its scroll position while a sort loads.
const SKELETON = (
  <SkeletonGroup label="Loading posts">
    <SkeletonRows rowCount={10} leadingRadius={radii.small} />
  </SkeletonGroup>
);

const EMPTY_STATE = (
  <Card>
    <EmptyState
      isCompact
      illustration="stories"
      title="No posts yet"
      message="Share a post or reel on Instagram, and it will be ranked here."
    />
  </Card>
);

export function TopPosts({ query, sort, onSortChange }) {
  return (
    <>
      <SectionHeader title="Top posts and reels" />
      <SegmentedControl
        label="Sort posts by"
        options={SORT_OPTIONS}
        value={sort}
        onChange={onSortChange}
        style={styles.sort}
      />
      <QueryStates
        query={query}
        skeleton={SKELETON}
        empty={EMPTY_STATE}
        errorTitle="Couldn't load your posts"
        isCompact
      >
        {(posts) =>
          posts.map((post, index) => (
            <GroupedRow key={post.id} isFirst={index === 0} isLast={index === posts.length - 1}>
              <PostRow post={post} rank={index + 1} sort={sort} />
            </GroupedRow>
          ))
        }
      </QueryStates>
    </>
  );
}

const styles = StyleSheet.create({ sort: { marginBottom: spacing.md } });
