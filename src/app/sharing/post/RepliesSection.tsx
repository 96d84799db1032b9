import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reply } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/controls/IconButton';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { DividedList } from '@/components/lists/DividedList';
import { SPACING } from '@/constants/spacing';
import { getDisplayName } from '@/lib/communities/formatting';
import { formatCount } from '@/lib/text/formatCount';

type RepliesSectionProps = { replies: readonly Reply[]; onSelect: (reply: Reply) => void };

export function RepliesSection({ replies, onSelect }: RepliesSectionProps): ReactElement {
  if (replies.length === 0) {
    return (
      <Section icon="chatbubbles" title="No replies yet">
        <AppText variant="callout" color="textSecondary">
          Ask a question or add your take. Keep names, places and dates out of it.
        </AppText>
      </Section>
    );
  }
  return (
    <Section icon="chatbubbles" title={formatCount(replies.length, 'reply', 'replies')} isCompact>
      <DividedList>
        {replies.map((reply) => (
          <ReplyRow key={reply.id} reply={reply} onOpenMenu={() => onSelect(reply)} />
        ))}
      </DividedList>
    </Section>
  );
}

function ReplyRow({ reply, onOpenMenu }: { reply: Reply; onOpenMenu: () => void }): ReactElement {
  const authorName = getDisplayName(reply.author);

  return (
    <View style={styles.reply}>
      <Row style={styles.header}>
        <Avatar id={reply.author.id} name={authorName} size={30} />
        <AppText variant="sectionTitle" style={styles.byline}>
          {authorName}
          <AppText variant="caption" color="textSecondary">
            {reply.shared_this_week ? ' · this week' : ' · earlier'}
          </AppText>
        </AppText>
        <IconButton
          icon="ellipsis-vertical"
          iconSize={18}
          label={`Options for the reply from ${authorName}`}
          onPress={onOpenMenu}
        />
      </Row>
      <AppText selectable>{reply.body}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { paddingBottom: SPACING.md },
  header: { marginRight: -SPACING.md },
  byline: { flex: 1 },
});
