import { isNotFoundError } from '@/api/errors';
import { api, type Report } from '@/api/generated';

import { chatApi, updateChannelHistory } from '../chat/chatApi';
import type { AppThunk } from '../types';

const UNTRACKED = { track: false };

/** Blocks the user and removes their cached messages. Rejects with a RequestError. */
export function blockUser(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(api.endpoints.blockUser.initiate({ userId }, UNTRACKED)).unwrap();
    for (const channelId of chatApi.util.selectCachedArgsForQuery(getState(), 'getChannelHistory')) {
      dispatch(
        updateChannelHistory(channelId, ({ messages }) => ({
          messages: messages.filter(({ author }) => author?.id !== userId),
        })),
      );
    }
  };
}

function deleteContent(channelId: string, report: Report): AppThunk<Promise<{ error?: unknown }>> {
  const { deleteMessage, deleteReply, deleteSharedCall } = api.endpoints;
  const { content_id: contentId, shared_call_id: sharedCallId } = report;

  return (dispatch) => {
    if (sharedCallId === null) {
      return dispatch(deleteMessage.initiate({ channelId, messageId: contentId }, UNTRACKED));
    }
    if (report.content_type === 'reply') {
      return dispatch(deleteReply.initiate({ sharedCallId, replyId: contentId }, UNTRACKED));
    }
    return dispatch(deleteSharedCall.initiate({ sharedCallId }, UNTRACKED));
  };
}

/** Deletes the reported content, then dismisses the report. Rejects with a RequestError. */
export function removeReportedContent(communityId: string, report: Report): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(deleteContent(communityId, report));
    // The author, or an earlier attempt, may have deleted the content already.
    if (error && !isNotFoundError(error)) {
      throw error;
    }
    await dispatch(
      api.endpoints.dismissReport.initiate({ communityId, reportId: report.id }, UNTRACKED),
    ).unwrap();
  };
}
