import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SharedCall } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/layout/Row';
import { SharePayloadView } from '@/components/sharing/SharePayloadView';
import { formatByline } from '@/lib/sharing/sharedContent';

type PostContentProps = {
  post: Pick<SharedCall, 'author' | 'payload' | 'comment' | 'shared_this_week'>;
  commentLineLimit?: number;
  /** Shown at the end of the byline. */
  accessory?: ReactElement;
};

/** The preview, the feed and the post's screen all render this, so the preview cannot differ from the post. */
export function PostContent({ post, commentLineLimit, accessory }: PostContentProps): ReactElement {
  return (
    <>
      <SharePayloadView payload={post.payload} />
      {post.comment !== '' && <AppText numberOfLines={commentLineLimit}>{post.comment}</AppText>}
      <Row>
        <AppText variant="caption" color="textSecondary" style={styles.byline}>
          {formatByline(post)}
        </AppText>
        {accessory}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  byline: { flex: 1 },
});
