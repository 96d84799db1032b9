import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';

import { useGetSharedCallQuery, useListCommunitiesQuery, useListRepliesQuery } from '@/api/generated';
import { IconButton } from '@/components/controls/IconButton';
import { QueryBoundary } from '@/components/feedback/QueryBoundary';
import { SectionQueryBoundary } from '@/components/feedback/SectionQueryBoundary';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useNotFoundEffect } from '@/hooks/data/useNotFoundEffect';
import { useQueryRefresh } from '@/hooks/data/useQueryRefresh';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { useToast } from '@/hooks/useToast';
import type { SharedContent } from '@/lib/sharing/sharedContent';
import { textDraftRemoved } from '@/store/textDrafts/slice';

import { ContentMenu } from './ContentMenu';
import { RepliesSection } from './RepliesSection';
import { ReplyComposer } from './ReplyComposer';
import { PostContent } from '../PostContent';

export function SharedCallScreen({ route }: StaticScreenProps<{ sharedCallId: string }>): ReactElement {
  const { sharedCallId } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const scrollRef = useRef<ScrollView>(null);
  const hasSentReplyRef = useRef(false);
  const [selectedContent, setSelectedContent] = useState<SharedContent | null>(null);
  const postQuery = useGetSharedCallQuery({ sharedCallId }, { refetchOnMountOrArgChange: true });
  const repliesQuery = useListRepliesQuery({ sharedCallId }, { refetchOnMountOrArgChange: true });
  const refresh = useQueryRefresh(postQuery, repliesQuery);
  const post = postQuery.data;
  const community = useListCommunitiesQuery().data?.find(({ id }) => id === post?.community_id);

  function closeRemovedPost(): void {
    dispatch(textDraftRemoved(`reply:${sharedCallId}`));
    navigation.goBack();
  }

  function revealSentReply(): void {
    if (hasSentReplyRef.current) {
      hasSentReplyRef.current = false;
      scrollRef.current?.scrollToEnd();
    }
  }

  useNotFoundEffect(postQuery, () => {
    showToast('This post is no longer available.', 'error');
    closeRemovedPost();
  });

  return (
    <Screen
      title="Shared call"
      subtitle={community?.name}
      leading="back"
      tint="crew"
      layout="sections"
      refresh={refresh}
      scrollRef={scrollRef}
      actions={
        post && (
          <IconButton
            icon="ellipsis-vertical"
            iconSize={20}
            label="Post options"
            onPress={() => setSelectedContent(post)}
          />
        )
      }
      footer={
        post && <ReplyComposer sharedCallId={sharedCallId} onSent={() => (hasSentReplyRef.current = true)} />
      }
    >
      <QueryBoundary query={postQuery} subject="this post">
        {(loadedPost) => (
          <>
            <Section>
              <PostContent post={loadedPost} />
            </Section>
            <SectionQueryBoundary query={repliesQuery} subject="replies">
              {(replies) => (
                <View onLayout={revealSentReply}>
                  <RepliesSection replies={replies} onSelect={setSelectedContent} />
                </View>
              )}
            </SectionQueryBoundary>
            <ContentMenu
              post={loadedPost}
              content={selectedContent}
              canModerate={community?.is_admin ?? false}
              onPostRemoved={closeRemovedPost}
              onClose={() => setSelectedContent(null)}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
