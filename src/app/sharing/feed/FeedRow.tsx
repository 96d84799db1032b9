import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SharedCall } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { SECTION_GAP } from '@/constants/spacing';
import { formatCount } from '@/lib/text/formatCount';

import { PostContent } from '../PostContent';

type FeedRowProps = { post: SharedCall };

const COMMENT_LINE_LIMIT = 4;

export function FeedRow({ post }: FeedRowProps): ReactElement {
  const navigation = useNavigation();
  const replyCount = (
    <Row gap="xs">
      <Icon name="chatbubble-outline" size={15} color="crew" />
      <AppText variant="label" color="crew">
        {post.reply_count === 0 ? 'Reply' : formatCount(post.reply_count, 'reply', 'replies')}
      </AppText>
    </Row>
  );

  return (
    <Touchable
      onPress={() => navigation.navigate('SharedCall', { sharedCallId: post.id })}
      style={styles.row}
    >
      <Section>
        <PostContent post={post} commentLineLimit={COMMENT_LINE_LIMIT} accessory={replyCount} />
      </Section>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SECTION_GAP },
});
