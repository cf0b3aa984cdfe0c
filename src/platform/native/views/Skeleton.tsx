import type { ReactElement } from 'react';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type { SkeletonProps } from '../../views';

export default function Skeleton(props: SkeletonProps): ReactElement {
  return <SkeletonPlaceholder {...props} />;
}
