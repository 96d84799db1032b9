import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "auth",
  "accounts",
  "sync",
  "logbook",
  "transfer",
  "communities",
  "sharing",
  "chat",
  "support",
  "moderation",
  "push",
  "billing",
  "companion",
  "recaps",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      startRegistration: build.mutation<
        StartRegistrationApiResponse,
        StartRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/register`,
          method: "POST",
          body: queryArg.registration,
        }),
        invalidatesTags: ["auth"],
      }),
      startSignIn: build.mutation<StartSignInApiResponse, StartSignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/password`,
          method: "POST",
          body: queryArg.credentials,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ["auth"],
      }),
      resendCode: build.mutation<ResendCodeApiResponse, ResendCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/resend`,
          method: "POST",
          body: queryArg.codeResend,
        }),
        invalidatesTags: ["auth"],
      }),
      startPasswordReset: build.mutation<
        StartPasswordResetApiResponse,
        StartPasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset`,
          method: "POST",
          body: queryArg.passwordResetRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      completePasswordReset: build.mutation<
        CompletePasswordResetApiResponse,
        CompletePasswordResetApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/password-reset/verify`,
          method: "POST",
          body: queryArg.passwordReset,
        }),
        invalidatesTags: ["auth"],
      }),
      renewSession: build.mutation<RenewSessionApiResponse, RenewSessionApiArg>(
        {
          query: () => ({ url: `/auth/renew`, method: "POST" }),
          invalidatesTags: ["auth"],
        },
      ),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/profile` }),
        providesTags: ["accounts"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/profile`,
          method: "PATCH",
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ["accounts"],
      }),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: (queryArg) => ({
          url: `/account/password`,
          method: "POST",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ["accounts"],
      }),
      startEmailChange: build.mutation<
        StartEmailChangeApiResponse,
        StartEmailChangeApiArg
      >({
        query: (queryArg) => ({
          url: `/account/email`,
          method: "POST",
          body: queryArg.emailChangeRequest,
        }),
        invalidatesTags: ["accounts"],
      }),
      completeEmailChange: build.mutation<
        CompleteEmailChangeApiResponse,
        CompleteEmailChangeApiArg
      >({
        query: (queryArg) => ({
          url: `/account/email/verify`,
          method: "POST",
          body: queryArg.emailChange,
        }),
        invalidatesTags: ["accounts"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/account`,
          method: "DELETE",
          body: queryArg.accountDeletion,
        }),
        invalidatesTags: ["accounts"],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: () => ({ url: `/devices` }),
        providesTags: ["accounts"],
      }),
      revokeDevice: build.mutation<RevokeDeviceApiResponse, RevokeDeviceApiArg>(
        {
          query: (queryArg) => ({
            url: `/devices/${queryArg.deviceId}`,
            method: "DELETE",
          }),
          invalidatesTags: ["accounts"],
        },
      ),
      syncRecords: build.mutation<SyncRecordsApiResponse, SyncRecordsApiArg>({
        query: (queryArg) => ({
          url: `/sync`,
          method: "POST",
          body: queryArg.syncRequest,
        }),
        invalidatesTags: ["sync"],
      }),
      listCalls: build.query<ListCallsApiResponse, ListCallsApiArg>({
        query: (queryArg) => ({
          url: `/calls`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["logbook"],
      }),
      createCall: build.mutation<CreateCallApiResponse, CreateCallApiArg>({
        query: (queryArg) => ({
          url: `/calls`,
          method: "POST",
          body: queryArg.callInput,
        }),
        invalidatesTags: ["logbook"],
      }),
      getCall: build.query<GetCallApiResponse, GetCallApiArg>({
        query: (queryArg) => ({ url: `/calls/${queryArg.recordId}` }),
        providesTags: ["logbook"],
      }),
      replaceCall: build.mutation<ReplaceCallApiResponse, ReplaceCallApiArg>({
        query: (queryArg) => ({
          url: `/calls/${queryArg.recordId}`,
          method: "PUT",
          body: queryArg.callInput,
        }),
        invalidatesTags: ["logbook"],
      }),
      deleteCall: build.mutation<DeleteCallApiResponse, DeleteCallApiArg>({
        query: (queryArg) => ({
          url: `/calls/${queryArg.recordId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["logbook"],
      }),
      listCheckIns: build.query<ListCheckInsApiResponse, ListCheckInsApiArg>({
        query: (queryArg) => ({
          url: `/check-ins`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["logbook"],
      }),
      createCheckIn: build.mutation<
        CreateCheckInApiResponse,
        CreateCheckInApiArg
      >({
        query: (queryArg) => ({
          url: `/check-ins`,
          method: "POST",
          body: queryArg.checkInInput,
        }),
        invalidatesTags: ["logbook"],
      }),
      getCheckIn: build.query<GetCheckInApiResponse, GetCheckInApiArg>({
        query: (queryArg) => ({ url: `/check-ins/${queryArg.recordId}` }),
        providesTags: ["logbook"],
      }),
      replaceCheckIn: build.mutation<
        ReplaceCheckInApiResponse,
        ReplaceCheckInApiArg
      >({
        query: (queryArg) => ({
          url: `/check-ins/${queryArg.recordId}`,
          method: "PUT",
          body: queryArg.checkInInput,
        }),
        invalidatesTags: ["logbook"],
      }),
      deleteCheckIn: build.mutation<
        DeleteCheckInApiResponse,
        DeleteCheckInApiArg
      >({
        query: (queryArg) => ({
          url: `/check-ins/${queryArg.recordId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["logbook"],
      }),
      listJournalEntries: build.query<
        ListJournalEntriesApiResponse,
        ListJournalEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/journal-entries`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["logbook"],
      }),
      createJournalEntry: build.mutation<
        CreateJournalEntryApiResponse,
        CreateJournalEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/journal-entries`,
          method: "POST",
          body: queryArg.journalEntryInput,
        }),
        invalidatesTags: ["logbook"],
      }),
      getJournalEntry: build.query<
        GetJournalEntryApiResponse,
        GetJournalEntryApiArg
      >({
        query: (queryArg) => ({ url: `/journal-entries/${queryArg.recordId}` }),
        providesTags: ["logbook"],
      }),
      replaceJournalEntry: build.mutation<
        ReplaceJournalEntryApiResponse,
        ReplaceJournalEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/journal-entries/${queryArg.recordId}`,
          method: "PUT",
          body: queryArg.journalEntryInput,
        }),
        invalidatesTags: ["logbook"],
      }),
      deleteJournalEntry: build.mutation<
        DeleteJournalEntryApiResponse,
        DeleteJournalEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/journal-entries/${queryArg.recordId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["logbook"],
      }),
      listShifts: build.query<ListShiftsApiResponse, ListShiftsApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["logbook"],
      }),
      createShift: build.mutation<CreateShiftApiResponse, CreateShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts`,
          method: "POST",
          body: queryArg.shiftInput,
        }),
        invalidatesTags: ["logbook"],
      }),
      getShift: build.query<GetShiftApiResponse, GetShiftApiArg>({
        query: (queryArg) => ({ url: `/shifts/${queryArg.recordId}` }),
        providesTags: ["logbook"],
      }),
      replaceShift: build.mutation<ReplaceShiftApiResponse, ReplaceShiftApiArg>(
        {
          query: (queryArg) => ({
            url: `/shifts/${queryArg.recordId}`,
            method: "PUT",
            body: queryArg.shiftInput,
          }),
          invalidatesTags: ["logbook"],
        },
      ),
      deleteShift: build.mutation<DeleteShiftApiResponse, DeleteShiftApiArg>({
        query: (queryArg) => ({
          url: `/shifts/${queryArg.recordId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["logbook"],
      }),
      listSkillEntries: build.query<
        ListSkillEntriesApiResponse,
        ListSkillEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/skill-entries`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["logbook"],
      }),
      createSkillEntry: build.mutation<
        CreateSkillEntryApiResponse,
        CreateSkillEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/skill-entries`,
          method: "POST",
          body: queryArg.skillEntryInput,
        }),
        invalidatesTags: ["logbook"],
      }),
      getSkillEntry: build.query<GetSkillEntryApiResponse, GetSkillEntryApiArg>(
        {
          query: (queryArg) => ({ url: `/skill-entries/${queryArg.recordId}` }),
          providesTags: ["logbook"],
        },
      ),
      replaceSkillEntry: build.mutation<
        ReplaceSkillEntryApiResponse,
        ReplaceSkillEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/skill-entries/${queryArg.recordId}`,
          method: "PUT",
          body: queryArg.skillEntryInput,
        }),
        invalidatesTags: ["logbook"],
      }),
      deleteSkillEntry: build.mutation<
        DeleteSkillEntryApiResponse,
        DeleteSkillEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/skill-entries/${queryArg.recordId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["logbook"],
      }),
      exportData: build.query<ExportDataApiResponse, ExportDataApiArg>({
        query: () => ({ url: `/export` }),
        providesTags: ["transfer"],
      }),
      importData: build.mutation<ImportDataApiResponse, ImportDataApiArg>({
        query: (queryArg) => ({
          url: `/import`,
          method: "POST",
          body: queryArg.importUpload,
        }),
        invalidatesTags: ["transfer"],
      }),
      listCommunities: build.query<
        ListCommunitiesApiResponse,
        ListCommunitiesApiArg
      >({
        query: () => ({ url: `/communities` }),
        providesTags: ["communities"],
      }),
      createCommunity: build.mutation<
        CreateCommunityApiResponse,
        CreateCommunityApiArg
      >({
        query: (queryArg) => ({
          url: `/communities`,
          method: "POST",
          body: queryArg.communityCreation,
        }),
        invalidatesTags: ["communities"],
      }),
      joinCommunity: build.mutation<
        JoinCommunityApiResponse,
        JoinCommunityApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/join`,
          method: "POST",
          body: queryArg.joinCodeInput,
        }),
        invalidatesTags: ["communities"],
      }),
      getCommunity: build.query<GetCommunityApiResponse, GetCommunityApiArg>({
        query: (queryArg) => ({ url: `/communities/${queryArg.communityId}` }),
        providesTags: ["communities"],
      }),
      updateCommunity: build.mutation<
        UpdateCommunityApiResponse,
        UpdateCommunityApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}`,
          method: "PUT",
          body: queryArg.communityInput,
        }),
        invalidatesTags: ["communities"],
      }),
      deleteCommunity: build.mutation<
        DeleteCommunityApiResponse,
        DeleteCommunityApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["communities"],
      }),
      rotateJoinCode: build.mutation<
        RotateJoinCodeApiResponse,
        RotateJoinCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/join-code`,
          method: "POST",
        }),
        invalidatesTags: ["communities"],
      }),
      transferAdmin: build.mutation<
        TransferAdminApiResponse,
        TransferAdminApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/admin`,
          method: "PUT",
          body: queryArg.adminInput,
        }),
        invalidatesTags: ["communities"],
      }),
      updateMembership: build.mutation<
        UpdateMembershipApiResponse,
        UpdateMembershipApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/membership`,
          method: "PUT",
          body: queryArg.membershipInput,
        }),
        invalidatesTags: ["communities"],
      }),
      leaveCommunity: build.mutation<
        LeaveCommunityApiResponse,
        LeaveCommunityApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/membership`,
          method: "DELETE",
        }),
        invalidatesTags: ["communities"],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/members`,
        }),
        providesTags: ["communities"],
      }),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/communities/${queryArg.communityId}/members/${queryArg.memberId}`,
            method: "DELETE",
          }),
          invalidatesTags: ["communities"],
        },
      ),
      listRemovedMembers: build.query<
        ListRemovedMembersApiResponse,
        ListRemovedMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/removed-members`,
        }),
        providesTags: ["communities"],
      }),
      allowRemovedMember: build.mutation<
        AllowRemovedMemberApiResponse,
        AllowRemovedMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/removed-members/${queryArg.memberId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["communities"],
      }),
      listSharedCalls: build.query<
        ListSharedCallsApiResponse,
        ListSharedCallsApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/shared-calls`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sharing"],
      }),
      shareCall: build.mutation<ShareCallApiResponse, ShareCallApiArg>({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/shared-calls`,
          method: "POST",
          body: queryArg.sharedCallInput,
        }),
        invalidatesTags: ["sharing"],
      }),
      listCallShares: build.query<
        ListCallSharesApiResponse,
        ListCallSharesApiArg
      >({
        query: (queryArg) => ({ url: `/calls/${queryArg.callId}/shares` }),
        providesTags: ["sharing"],
      }),
      getSharedCall: build.query<GetSharedCallApiResponse, GetSharedCallApiArg>(
        {
          query: (queryArg) => ({
            url: `/shared-calls/${queryArg.sharedCallId}`,
          }),
          providesTags: ["sharing"],
        },
      ),
      deleteSharedCall: build.mutation<
        DeleteSharedCallApiResponse,
        DeleteSharedCallApiArg
      >({
        query: (queryArg) => ({
          url: `/shared-calls/${queryArg.sharedCallId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["sharing"],
      }),
      listReplies: build.query<ListRepliesApiResponse, ListRepliesApiArg>({
        query: (queryArg) => ({
          url: `/shared-calls/${queryArg.sharedCallId}/replies`,
        }),
        providesTags: ["sharing"],
      }),
      createReply: build.mutation<CreateReplyApiResponse, CreateReplyApiArg>({
        query: (queryArg) => ({
          url: `/shared-calls/${queryArg.sharedCallId}/replies`,
          method: "POST",
          body: queryArg.replyInput,
        }),
        invalidatesTags: ["sharing"],
      }),
      deleteReply: build.mutation<DeleteReplyApiResponse, DeleteReplyApiArg>({
        query: (queryArg) => ({
          url: `/shared-calls/${queryArg.sharedCallId}/replies/${queryArg.replyId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["sharing"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/channels/${queryArg.channelId}/messages`,
          params: {
            limit: queryArg.limit,
            before_sequence: queryArg.beforeSequence,
          },
        }),
        providesTags: ["chat"],
      }),
      listMessageChanges: build.query<
        ListMessageChangesApiResponse,
        ListMessageChangesApiArg
      >({
        query: (queryArg) => ({
          url: `/channels/${queryArg.channelId}/changes`,
          params: {
            limit: queryArg.limit,
            after_revision: queryArg.afterRevision,
          },
        }),
        providesTags: ["chat"],
      }),
      deleteMessage: build.mutation<
        DeleteMessageApiResponse,
        DeleteMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/channels/${queryArg.channelId}/messages/${queryArg.messageId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["chat"],
      }),
      markChannelRead: build.mutation<
        MarkChannelReadApiResponse,
        MarkChannelReadApiArg
      >({
        query: (queryArg) => ({
          url: `/channels/${queryArg.channelId}/read-marker`,
          method: "PUT",
          body: queryArg.readMarkerInput,
        }),
        invalidatesTags: ["chat"],
      }),
      listSupporters: build.query<
        ListSupportersApiResponse,
        ListSupportersApiArg
      >({
        query: () => ({ url: `/support/supporters` }),
        providesTags: ["support"],
      }),
      getSupportInbox: build.query<
        GetSupportInboxApiResponse,
        GetSupportInboxApiArg
      >({
        query: () => ({ url: `/support/inbox` }),
        providesTags: ["support"],
      }),
      updateAvailability: build.mutation<
        UpdateAvailabilityApiResponse,
        UpdateAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/support/availability`,
          method: "PUT",
          body: queryArg.availabilityInput,
        }),
        invalidatesTags: ["support"],
      }),
      listSupportRequests: build.query<
        ListSupportRequestsApiResponse,
        ListSupportRequestsApiArg
      >({
        query: () => ({ url: `/support/requests` }),
        providesTags: ["support"],
      }),
      createSupportRequest: build.mutation<
        CreateSupportRequestApiResponse,
        CreateSupportRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/support/requests`,
          method: "POST",
          body: queryArg.supportRequestInput,
        }),
        invalidatesTags: ["support"],
      }),
      getSupportRequest: build.query<
        GetSupportRequestApiResponse,
        GetSupportRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/support/requests/${queryArg.requestId}`,
        }),
        providesTags: ["support"],
      }),
      deleteSupportRequest: build.mutation<
        DeleteSupportRequestApiResponse,
        DeleteSupportRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/support/requests/${queryArg.requestId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["support"],
      }),
      acceptSupportRequest: build.mutation<
        AcceptSupportRequestApiResponse,
        AcceptSupportRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/support/requests/${queryArg.requestId}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["support"],
      }),
      closeSupportRequest: build.mutation<
        CloseSupportRequestApiResponse,
        CloseSupportRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/support/requests/${queryArg.requestId}/close`,
          method: "POST",
        }),
        invalidatesTags: ["support"],
      }),
      cancelSupportRequest: build.mutation<
        CancelSupportRequestApiResponse,
        CancelSupportRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/support/requests/${queryArg.requestId}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["support"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.reportInput,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/reports`,
        }),
        providesTags: ["moderation"],
      }),
      dismissReport: build.mutation<
        DismissReportApiResponse,
        DismissReportApiArg
      >({
        query: (queryArg) => ({
          url: `/communities/${queryArg.communityId}/reports/${queryArg.reportId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["moderation"],
      }),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: () => ({ url: `/blocks` }),
        providesTags: ["moderation"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${queryArg.userId}`,
          method: "PUT",
        }),
        invalidatesTags: ["moderation"],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/blocks/${queryArg.userId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["moderation"],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/push-token`,
          method: "PUT",
          body: queryArg.pushTokenInput,
        }),
        invalidatesTags: ["push"],
      }),
      unregisterPushToken: build.mutation<
        UnregisterPushTokenApiResponse,
        UnregisterPushTokenApiArg
      >({
        query: () => ({ url: `/push-token`, method: "DELETE" }),
        invalidatesTags: ["push"],
      }),
      getEntitlement: build.query<
        GetEntitlementApiResponse,
        GetEntitlementApiArg
      >({
        query: () => ({ url: `/entitlement` }),
        providesTags: ["billing"],
      }),
      redeemReceipt: build.mutation<
        RedeemReceiptApiResponse,
        RedeemReceiptApiArg
      >({
        query: (queryArg) => ({
          url: `/entitlement/receipts`,
          method: "POST",
          body: queryArg.receiptInput,
        }),
        invalidatesTags: ["billing"],
      }),
      sendAiMessage: build.mutation<
        SendAiMessageApiResponse,
        SendAiMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/messages`,
          method: "POST",
          body: queryArg.aiMessageInput,
        }),
        invalidatesTags: ["companion"],
      }),
      listAiMessages: build.query<
        ListAiMessagesApiResponse,
        ListAiMessagesApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/messages`,
          params: {
            call_id: queryArg.callId,
            before: queryArg.before,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["companion"],
      }),
      deleteAiConversation: build.mutation<
        DeleteAiConversationApiResponse,
        DeleteAiConversationApiArg
      >({
        query: (queryArg) => ({
          url: `/ai/messages`,
          method: "DELETE",
          params: {
            call_id: queryArg.callId,
          },
        }),
        invalidatesTags: ["companion"],
      }),
      listAiConversations: build.query<
        ListAiConversationsApiResponse,
        ListAiConversationsApiArg
      >({
        query: () => ({ url: `/ai/conversations` }),
        providesTags: ["companion"],
      }),
      deleteAllAiConversations: build.mutation<
        DeleteAllAiConversationsApiResponse,
        DeleteAllAiConversationsApiArg
      >({
        query: () => ({ url: `/ai/conversations`, method: "DELETE" }),
        invalidatesTags: ["companion"],
      }),
      listRecaps: build.query<ListRecapsApiResponse, ListRecapsApiArg>({
        query: () => ({ url: `/recaps` }),
        providesTags: ["recaps"],
      }),
      getRecap: build.query<GetRecapApiResponse, GetRecapApiArg>({
        query: (queryArg) => ({ url: `/recaps/${queryArg.recapId}` }),
        providesTags: ["recaps"],
      }),
      deleteRecap: build.mutation<DeleteRecapApiResponse, DeleteRecapApiArg>({
        query: (queryArg) => ({
          url: `/recaps/${queryArg.recapId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["recaps"],
      }),
      openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
        query: () => ({ url: `/socket.io/` }),
        providesTags: [],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ Health;
export type GetHealthApiArg = void;
export type StartRegistrationApiResponse = /** status 200 OK */ Challenge;
export type StartRegistrationApiArg = {
  registration: Registration;
};
export type StartSignInApiResponse = /** status 200 OK */ Challenge;
export type StartSignInApiArg = {
  credentials: Credentials;
};
export type VerifyCodeApiResponse = /** status 200 OK */ Session;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type ResendCodeApiResponse = /** status 200 OK */ Challenge;
export type ResendCodeApiArg = {
  codeResend: CodeResend;
};
export type StartPasswordResetApiResponse = /** status 200 OK */ Challenge;
export type StartPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type CompletePasswordResetApiResponse = /** status 200 OK */ Session;
export type CompletePasswordResetApiArg = {
  passwordReset: PasswordReset;
};
export type RenewSessionApiResponse = /** status 200 OK */ Session;
export type RenewSessionApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetProfileApiResponse = /** status 200 OK */ User;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 OK */ User;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type StartEmailChangeApiResponse = /** status 200 OK */ Challenge;
export type StartEmailChangeApiArg = {
  emailChangeRequest: EmailChangeRequest;
};
export type CompleteEmailChangeApiResponse = /** status 200 OK */ User;
export type CompleteEmailChangeApiArg = {
  emailChange: EmailChange;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  accountDeletion: AccountDeletion;
};
export type ListDevicesApiResponse = /** status 200 OK */ Device[];
export type ListDevicesApiArg = void;
export type RevokeDeviceApiResponse = unknown;
export type RevokeDeviceApiArg = {
  deviceId: string;
};
export type SyncRecordsApiResponse = /** status 200 OK */ SyncResponse;
export type SyncRecordsApiArg = {
  syncRequest: SyncRequest;
};
export type ListCallsApiResponse = /** status 200 OK */ CallPage;
export type ListCallsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateCallApiResponse = /** status 201 Created */ Call;
export type CreateCallApiArg = {
  callInput: CallInput;
};
export type GetCallApiResponse = /** status 200 OK */ Call;
export type GetCallApiArg = {
  recordId: string;
};
export type ReplaceCallApiResponse = /** status 200 OK */ Call;
export type ReplaceCallApiArg = {
  recordId: string;
  callInput: CallInput;
};
export type DeleteCallApiResponse = unknown;
export type DeleteCallApiArg = {
  recordId: string;
};
export type ListCheckInsApiResponse = /** status 200 OK */ CheckInPage;
export type ListCheckInsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateCheckInApiResponse = /** status 201 Created */ CheckIn;
export type CreateCheckInApiArg = {
  checkInInput: CheckInInput;
};
export type GetCheckInApiResponse = /** status 200 OK */ CheckIn;
export type GetCheckInApiArg = {
  recordId: string;
};
export type ReplaceCheckInApiResponse = /** status 200 OK */ CheckIn;
export type ReplaceCheckInApiArg = {
  recordId: string;
  checkInInput: CheckInInput;
};
export type DeleteCheckInApiResponse = unknown;
export type DeleteCheckInApiArg = {
  recordId: string;
};
export type ListJournalEntriesApiResponse =
  /** status 200 OK */ JournalEntryPage;
export type ListJournalEntriesApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateJournalEntryApiResponse =
  /** status 201 Created */ JournalEntry;
export type CreateJournalEntryApiArg = {
  journalEntryInput: JournalEntryInput;
};
export type GetJournalEntryApiResponse = /** status 200 OK */ JournalEntry;
export type GetJournalEntryApiArg = {
  recordId: string;
};
export type ReplaceJournalEntryApiResponse = /** status 200 OK */ JournalEntry;
export type ReplaceJournalEntryApiArg = {
  recordId: string;
  journalEntryInput: JournalEntryInput;
};
export type DeleteJournalEntryApiResponse = unknown;
export type DeleteJournalEntryApiArg = {
  recordId: string;
};
export type ListShiftsApiResponse = /** status 200 OK */ ShiftPage;
export type ListShiftsApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateShiftApiResponse = /** status 201 Created */ Shift;
export type CreateShiftApiArg = {
  shiftInput: ShiftInput;
};
export type GetShiftApiResponse = /** status 200 OK */ Shift;
export type GetShiftApiArg = {
  recordId: string;
};
export type ReplaceShiftApiResponse = /** status 200 OK */ Shift;
export type ReplaceShiftApiArg = {
  recordId: string;
  shiftInput: ShiftInput;
};
export type DeleteShiftApiResponse = unknown;
export type DeleteShiftApiArg = {
  recordId: string;
};
export type ListSkillEntriesApiResponse = /** status 200 OK */ SkillEntryPage;
export type ListSkillEntriesApiArg = {
  limit?: number;
  cursor?: string;
};
export type CreateSkillEntryApiResponse = /** status 201 Created */ SkillEntry;
export type CreateSkillEntryApiArg = {
  skillEntryInput: SkillEntryInput;
};
export type GetSkillEntryApiResponse = /** status 200 OK */ SkillEntry;
export type GetSkillEntryApiArg = {
  recordId: string;
};
export type ReplaceSkillEntryApiResponse = /** status 200 OK */ SkillEntry;
export type ReplaceSkillEntryApiArg = {
  recordId: string;
  skillEntryInput: SkillEntryInput;
};
export type DeleteSkillEntryApiResponse = unknown;
export type DeleteSkillEntryApiArg = {
  recordId: string;
};
export type ExportDataApiResponse = /** status 200 OK */ DataExport;
export type ExportDataApiArg = void;
export type ImportDataApiResponse = /** status 200 OK */ ImportResult;
export type ImportDataApiArg = {
  importUpload: ImportUpload;
};
export type ListCommunitiesApiResponse = /** status 200 OK */ Community[];
export type ListCommunitiesApiArg = void;
export type CreateCommunityApiResponse = /** status 201 Created */ Community;
export type CreateCommunityApiArg = {
  communityCreation: CommunityCreation;
};
export type JoinCommunityApiResponse = /** status 200 OK */ Community;
export type JoinCommunityApiArg = {
  joinCodeInput: JoinCodeInput;
};
export type GetCommunityApiResponse = /** status 200 OK */ Community;
export type GetCommunityApiArg = {
  communityId: string;
};
export type UpdateCommunityApiResponse = /** status 200 OK */ Community;
export type UpdateCommunityApiArg = {
  communityId: string;
  communityInput: CommunityInput;
};
export type DeleteCommunityApiResponse = unknown;
export type DeleteCommunityApiArg = {
  communityId: string;
};
export type RotateJoinCodeApiResponse = /** status 200 OK */ Community;
export type RotateJoinCodeApiArg = {
  communityId: string;
};
export type TransferAdminApiResponse = /** status 200 OK */ Community;
export type TransferAdminApiArg = {
  communityId: string;
  adminInput: AdminInput;
};
export type UpdateMembershipApiResponse = /** status 200 OK */ Community;
export type UpdateMembershipApiArg = {
  communityId: string;
  membershipInput: MembershipInput;
};
export type LeaveCommunityApiResponse = unknown;
export type LeaveCommunityApiArg = {
  communityId: string;
};
export type ListMembersApiResponse = /** status 200 OK */ Member[];
export type ListMembersApiArg = {
  communityId: string;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  communityId: string;
  memberId: string;
};
export type ListRemovedMembersApiResponse =
  /** status 200 OK */ PublicProfile[];
export type ListRemovedMembersApiArg = {
  communityId: string;
};
export type AllowRemovedMemberApiResponse = unknown;
export type AllowRemovedMemberApiArg = {
  communityId: string;
  memberId: string;
};
export type ListSharedCallsApiResponse = /** status 200 OK */ SharedCallPage;
export type ListSharedCallsApiArg = {
  communityId: string;
  cursor?: string;
  limit?: number;
};
export type ShareCallApiResponse = /** status 201 Created */ SharedCall;
export type ShareCallApiArg = {
  communityId: string;
  sharedCallInput: SharedCallInput;
};
export type ListCallSharesApiResponse = /** status 200 OK */ CallShare[];
export type ListCallSharesApiArg = {
  callId: string;
};
export type GetSharedCallApiResponse = /** status 200 OK */ SharedCall;
export type GetSharedCallApiArg = {
  sharedCallId: string;
};
export type DeleteSharedCallApiResponse = unknown;
export type DeleteSharedCallApiArg = {
  sharedCallId: string;
};
export type ListRepliesApiResponse = /** status 200 OK */ Reply[];
export type ListRepliesApiArg = {
  sharedCallId: string;
};
export type CreateReplyApiResponse = /** status 201 Created */ Reply;
export type CreateReplyApiArg = {
  sharedCallId: string;
  replyInput: ReplyInput;
};
export type DeleteReplyApiResponse = unknown;
export type DeleteReplyApiArg = {
  sharedCallId: string;
  replyId: string;
};
export type ListMessagesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessagesApiArg = {
  channelId: string;
  limit?: number;
  beforeSequence?: number;
};
export type ListMessageChangesApiResponse = /** status 200 OK */ MessagePage;
export type ListMessageChangesApiArg = {
  channelId: string;
  limit?: number;
  afterRevision: number;
};
export type DeleteMessageApiResponse = unknown;
export type DeleteMessageApiArg = {
  channelId: string;
  messageId: string;
};
export type MarkChannelReadApiResponse = unknown;
export type MarkChannelReadApiArg = {
  channelId: string;
  readMarkerInput: ReadMarkerInput;
};
export type ListSupportersApiResponse = /** status 200 OK */ PublicProfile[];
export type ListSupportersApiArg = void;
export type GetSupportInboxApiResponse = /** status 200 OK */ SupportInbox;
export type GetSupportInboxApiArg = void;
export type UpdateAvailabilityApiResponse = /** status 200 OK */ SupportInbox;
export type UpdateAvailabilityApiArg = {
  availabilityInput: AvailabilityInput;
};
export type ListSupportRequestsApiResponse =
  /** status 200 OK */ SupportRequest[];
export type ListSupportRequestsApiArg = void;
export type CreateSupportRequestApiResponse =
  /** status 201 Created */ SupportRequest;
export type CreateSupportRequestApiArg = {
  supportRequestInput: SupportRequestInput;
};
export type GetSupportRequestApiResponse = /** status 200 OK */ SupportRequest;
export type GetSupportRequestApiArg = {
  requestId: string;
};
export type DeleteSupportRequestApiResponse = unknown;
export type DeleteSupportRequestApiArg = {
  requestId: string;
};
export type AcceptSupportRequestApiResponse =
  /** status 200 OK */ SupportRequest;
export type AcceptSupportRequestApiArg = {
  requestId: string;
};
export type CloseSupportRequestApiResponse =
  /** status 200 OK */ SupportRequest;
export type CloseSupportRequestApiArg = {
  requestId: string;
};
export type CancelSupportRequestApiResponse =
  /** status 200 OK */ SupportRequest;
export type CancelSupportRequestApiArg = {
  requestId: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportInput: ReportInput;
};
export type ListReportsApiResponse = /** status 200 OK */ Report[];
export type ListReportsApiArg = {
  communityId: string;
};
export type DismissReportApiResponse = unknown;
export type DismissReportApiArg = {
  communityId: string;
  reportId: string;
};
export type ListBlockedUsersApiResponse = /** status 200 OK */ PublicProfile[];
export type ListBlockedUsersApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenInput: PushTokenInput;
};
export type UnregisterPushTokenApiResponse = unknown;
export type UnregisterPushTokenApiArg = void;
export type GetEntitlementApiResponse = /** status 200 OK */ Entitlement;
export type GetEntitlementApiArg = void;
export type RedeemReceiptApiResponse = /** status 200 OK */ Entitlement;
export type RedeemReceiptApiArg = {
  receiptInput: ReceiptInput;
};
export type SendAiMessageApiResponse = /** status 200 OK */ AiExchange;
export type SendAiMessageApiArg = {
  aiMessageInput: AiMessageInput;
};
export type ListAiMessagesApiResponse = /** status 200 OK */ AiMessagePage;
export type ListAiMessagesApiArg = {
  /** Omitted for the general conversation. */
  callId?: string;
  /** `created_at` of the previous page's last message. */
  before?: string;
  limit?: number;
};
export type DeleteAiConversationApiResponse = unknown;
export type DeleteAiConversationApiArg = {
  /** Omitted for the general conversation. */
  callId?: string;
};
export type ListAiConversationsApiResponse = /** status 200 OK */ AiMessage[];
export type ListAiConversationsApiArg = void;
export type DeleteAllAiConversationsApiResponse = unknown;
export type DeleteAllAiConversationsApiArg = void;
export type ListRecapsApiResponse = /** status 200 OK */ RecapPreview[];
export type ListRecapsApiArg = void;
export type GetRecapApiResponse = /** status 200 OK */ WeeklyRecap;
export type GetRecapApiArg = {
  recapId: string;
};
export type DeleteRecapApiResponse = unknown;
export type DeleteRecapApiArg = {
  recapId: string;
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type Health = {
  status: string;
};
export type ApiError = {
  /** Machine-readable cause. */
  code: string;
  /** A sentence that the app can show. */
  message: string;
  /** Messages by dotted field path, such as `vital_sets.0.spo2`. */
  errors?: {
    [key: string]: string[];
  };
  retry_at?: string;
  attempts_left?: number;
};
export type Challenge = {
  challenge_id: string;
};
export type Registration = {
  email: string;
  password: string;
};
export type Credentials = {
  email: string;
  password: string;
};
export type Role = "emt" | "aemt" | "paramedic" | "student" | "other";
export type User = {
  id: string;
  email: string;
  display_name: string | null;
  role: Role | null;
  tz: string;
  is_supporter: boolean;
  created_at: string;
};
export type Session = {
  token: string;
  user: User;
};
export type CodeVerification = {
  challenge_id: string;
  code: string;
  device_name?: string | null;
  /** A token that got 401 `account_lost`. A registration reuses its user id. */
  recovery_token?: string | null;
};
export type CodeResend = {
  challenge_id: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordReset = {
  challenge_id: string;
  code: string;
  device_name?: string | null;
  new_password: string;
};
export type ProfileUpdate = {
  display_name?: string;
  role?: Role;
  tz?: string;
};
export type PasswordChange = {
  password: string;
  new_password: string;
};
export type EmailChangeRequest = {
  email: string;
  password: string;
};
export type EmailChange = {
  challenge_id: string;
  code: string;
};
export type AccountDeletion = {
  password: string;
};
export type Device = {
  id: string;
  name: string | null;
  is_current: boolean;
  created_at: string;
  last_used_at: string;
};
export type DispatchType =
  | "abdominal_pain"
  | "allergic_reaction"
  | "altered_mental_status"
  | "animal_bite"
  | "assault"
  | "back_pain"
  | "behavioral"
  | "bleeding"
  | "breathing_problem"
  | "burns"
  | "cardiac_arrest"
  | "chest_pain"
  | "choking"
  | "diabetic_problem"
  | "drowning"
  | "electrocution"
  | "entrapment"
  | "eye_problem"
  | "fall"
  | "fire"
  | "hazmat"
  | "headache"
  | "heart_problem"
  | "heat_cold_exposure"
  | "interfacility_transfer"
  | "intercept"
  | "intoxication"
  | "lift_assist"
  | "medical_alarm"
  | "overdose"
  | "penetrating_trauma"
  | "pregnancy"
  | "seizure"
  | "sick_person"
  | "standby"
  | "stroke"
  | "traffic_crash"
  | "traumatic_injury"
  | "unconscious"
  | "unknown_problem"
  | "welfare_check"
  | "other";
export type Setting =
  | "home"
  | "street"
  | "care_facility"
  | "medical_facility"
  | "workplace"
  | "school"
  | "public_place"
  | "outdoors"
  | "other";
export type SafetyFlag =
  | "violence"
  | "weapon"
  | "traffic"
  | "hazmat"
  | "infection_exposure"
  | "fire"
  | "weather"
  | "animal"
  | "difficult_access";
export type Sex = "female" | "male" | "unknown";
export type Disposition =
  | "transported"
  | "refused"
  | "treated_and_released"
  | "deceased"
  | "transferred_care"
  | "cancelled"
  | "no_patient";
export type CallStatus = "saved";
export type VitalSet = {
  id: string;
  offset_min: number | null;
  hr: number | null;
  sbp: number | null;
  dbp: number | null;
  rr: number | null;
  spo2: number | null;
  gcs: number | null;
  glucose: number | null;
};
export type SkillCode =
  | "basic_airway_adjunct"
  | "upper_airway_suction"
  | "supraglottic_airway"
  | "endotracheal_intubation"
  | "endotracheal_suction"
  | "magill_foreign_body_removal"
  | "cricothyrotomy"
  | "oxygen_therapy"
  | "bag_valve_mask_ventilation"
  | "cpap"
  | "capnography"
  | "needle_decompression"
  | "ecg_12_lead_acquisition"
  | "ecg_interpretation"
  | "manual_cpr"
  | "mechanical_cpr"
  | "aed_defibrillation"
  | "manual_defibrillation"
  | "synchronized_cardioversion"
  | "transcutaneous_pacing"
  | "iv_access"
  | "io_access"
  | "fluid_bolus"
  | "oral_sublingual_medication"
  | "nebulized_medication"
  | "intranasal_medication"
  | "auto_injector_medication"
  | "intramuscular_injection"
  | "iv_bolus_medication"
  | "iv_infusion_medication"
  | "bleeding_control"
  | "tourniquet"
  | "wound_packing"
  | "chest_seal"
  | "extremity_splint"
  | "traction_splint"
  | "pelvic_binder"
  | "spinal_motion_restriction"
  | "normal_delivery"
  | "complicated_delivery"
  | "neonatal_resuscitation"
  | "blood_glucose_measurement"
  | "stroke_scale"
  | "mass_casualty_triage"
  | "verbal_deescalation"
  | "physical_restraint";
export type SkillCategory =
  | "airway"
  | "breathing"
  | "cardiac"
  | "vascular_access"
  | "medication"
  | "trauma"
  | "obstetric_neonatal"
  | "assessment_behavioral";
export type CallSkillEntry = {
  skill_code: SkillCode;
  category: SkillCategory;
  success: boolean | null;
  attempt_count: number | null;
  performed_at: string;
  id: string;
};
export type Call = {
  id: string;
  updated_at: string;
  dispatch_type: DispatchType;
  priority: number | null;
  setting: Setting | null;
  safety_flags: SafetyFlag[];
  age_band: number | null;
  sex: Sex | null;
  disposition: Disposition;
  acuity: number | null;
  notes: string;
  reflection: string;
  occurred_at: string;
  shift_id: string | null;
  status: CallStatus;
  is_hidden_from_home: boolean;
  has_follow_up: boolean;
  vital_sets: VitalSet[];
  skill_entries: CallSkillEntry[];
};
export type CheckInKind = "general" | "post_call";
export type CheckIn = {
  id: string;
  updated_at: string;
  kind: CheckInKind;
  mood: number | null;
  stress: number | null;
  energy: number | null;
  alertness: number | null;
  sleep_hours: number | null;
  note: string | null;
  call_id: string | null;
  created_at: string;
};
export type JournalEntry = {
  id: string;
  updated_at: string;
  prompt_id: string | null;
  body: string;
  call_id: string | null;
  is_conflict_copy: boolean;
  created_at: string;
};
export type ShiftType = "day" | "night" | "24h" | "other";
export type Shift = {
  id: string;
  updated_at: string;
  starts_at: string;
  ends_at: string;
  agency_label: string;
  type: ShiftType;
  tz: string;
  series_id: string | null;
};
export type SkillEntry = {
  id: string;
  updated_at: string;
  skill_code: SkillCode;
  category: SkillCategory;
  success: boolean | null;
  attempt_count: number | null;
  performed_at: string;
  is_simulated: boolean;
};
export type RecordLists = {
  calls: Call[];
  check_ins: CheckIn[];
  journal_entries: JournalEntry[];
  shifts: Shift[];
  skill_entries: SkillEntry[];
};
export type RecordType =
  "calls" | "check_ins" | "journal_entries" | "shifts" | "skill_entries";
export type Deletion = {
  record_type: RecordType;
  id: string;
  updated_at: string;
};
export type RejectedRecord = {
  record_type: RecordType;
  id: string;
  errors: {
    [key: string]: string[];
  };
};
export type RecordReference = {
  record_type: RecordType;
  id: string;
};
export type SyncResponse = {
  /** An opaque sync position. */
  cursor: string;
  has_more: boolean;
  changes: RecordLists;
  deletions: Deletion[];
  rejected_records: RejectedRecord[];
  /** The sent versions that lost. `changes` or `deletions` holds each winner. */
  superseded_records: RecordReference[];
};
export type VitalSetInput = {
  id?: string;
  offset_min?: number | null;
  hr?: number | null;
  sbp?: number | null;
  dbp?: number | null;
  rr?: number | null;
  spo2?: number | null;
  gcs?: number | null;
  glucose?: number | null;
};
export type CallSkillEntryInput = {
  skill_code: SkillCode;
  category?: SkillCategory;
  success?: boolean | null;
  attempt_count?: number | null;
  performed_at?: string;
  id?: string;
};
export type CallChange = {
  id: string;
  updated_at: string;
  dispatch_type: DispatchType;
  priority?: number | null;
  setting?: Setting | null;
  safety_flags?: SafetyFlag[];
  age_band?: number | null;
  sex?: Sex | null;
  disposition: Disposition;
  acuity?: number | null;
  notes?: string;
  reflection?: string;
  occurred_at?: string;
  shift_id?: string | null;
  status?: CallStatus;
  is_hidden_from_home?: boolean;
  has_follow_up?: boolean;
  vital_sets?: VitalSetInput[];
  skill_entries?: CallSkillEntryInput[];
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
};
export type CheckInChange = {
  id: string;
  updated_at: string;
  kind?: CheckInKind;
  mood?: number | null;
  stress?: number | null;
  energy?: number | null;
  alertness?: number | null;
  sleep_hours?: number | null;
  note?: string | null;
  call_id?: string | null;
  created_at?: string;
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
};
export type JournalEntryChange = {
  id: string;
  updated_at: string;
  prompt_id?: string | null;
  body: string;
  call_id?: string | null;
  is_conflict_copy?: boolean;
  created_at?: string;
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
};
export type ShiftChange = {
  id: string;
  updated_at: string;
  starts_at: string;
  ends_at: string;
  agency_label?: string;
  type: ShiftType;
  tz?: string;
  series_id?: string | null;
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
};
export type SkillEntryChange = {
  id: string;
  updated_at: string;
  skill_code: SkillCode;
  category?: SkillCategory;
  success?: boolean | null;
  attempt_count?: number | null;
  performed_at?: string;
  is_simulated?: boolean;
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
};
export type RecordChanges = {
  calls?: CallChange[];
  check_ins?: CheckInChange[];
  journal_entries?: JournalEntryChange[];
  shifts?: ShiftChange[];
  skill_entries?: SkillEntryChange[];
};
export type DeletionChange = {
  id: string;
  updated_at: string;
  /** The last `updated_at` that the server confirmed to this device, or null if none. When omitted, an older stored version is replaced without a conflict check. */
  base_updated_at?: string | null;
  record_type: RecordType;
};
export type SyncRequest = {
  /** An opaque sync position. */
  cursor?: string | null;
  device_id?: string;
  changes?: RecordChanges;
  deletions?: DeletionChange[];
};
export type CallPage = {
  items: Call[];
  next_cursor: string | null;
};
export type CallInput = {
  id?: string;
  updated_at?: string;
  dispatch_type: DispatchType;
  priority?: number | null;
  setting?: Setting | null;
  safety_flags?: SafetyFlag[];
  age_band?: number | null;
  sex?: Sex | null;
  disposition: Disposition;
  acuity?: number | null;
  notes?: string;
  reflection?: string;
  occurred_at?: string;
  shift_id?: string | null;
  status?: CallStatus;
  is_hidden_from_home?: boolean;
  has_follow_up?: boolean;
  vital_sets?: VitalSetInput[];
  skill_entries?: CallSkillEntryInput[];
};
export type CheckInPage = {
  items: CheckIn[];
  next_cursor: string | null;
};
export type CheckInInput = {
  id?: string;
  updated_at?: string;
  kind?: CheckInKind;
  mood?: number | null;
  stress?: number | null;
  energy?: number | null;
  alertness?: number | null;
  sleep_hours?: number | null;
  note?: string | null;
  call_id?: string | null;
  created_at?: string;
};
export type JournalEntryPage = {
  items: JournalEntry[];
  next_cursor: string | null;
};
export type JournalEntryInput = {
  id?: string;
  updated_at?: string;
  prompt_id?: string | null;
  body: string;
  call_id?: string | null;
  is_conflict_copy?: boolean;
  created_at?: string;
};
export type ShiftPage = {
  items: Shift[];
  next_cursor: string | null;
};
export type ShiftInput = {
  id?: string;
  updated_at?: string;
  starts_at: string;
  ends_at: string;
  agency_label?: string;
  type: ShiftType;
  tz?: string;
  series_id?: string | null;
};
export type SkillEntryPage = {
  items: SkillEntry[];
  next_cursor: string | null;
};
export type SkillEntryInput = {
  id?: string;
  updated_at?: string;
  skill_code: SkillCode;
  category?: SkillCategory;
  success?: boolean | null;
  attempt_count?: number | null;
  performed_at?: string;
  is_simulated?: boolean;
};
export type DataExport = {
  format: "tailboard-export";
  version: number;
  exported_at: string;
  logbook: RecordLists;
  [key: string]: unknown;
};
export type ImportResult = {
  restored_count: number;
  /** Records whose stored version is equal or newer. */
  skipped_count: number;
};
export type ImportUpload = {
  file: Blob;
};
export type CommunityKind = "crew" | "class" | "agency";
export type MessageKind = "text" | "crisis_resources";
export type PublicProfile = {
  id: string;
  display_name: string | null;
  role: Role | null;
};
export type Message = {
  id: string;
  channel_id: string;
  kind: MessageKind;
  body: string;
  author: PublicProfile | null;
  is_own: boolean;
  is_deleted: boolean;
  /** Sort key within the channel. It has gaps. */
  sequence: number;
  /** Of two copies of a message, the higher is newer. */
  revision: number;
  created_at: string;
};
export type Community = {
  /** Also the id of the community's chat channel. */
  id: string;
  name: string;
  kind: CommunityKind;
  is_admin: boolean;
  is_muted: boolean;
  /** Null unless is_admin. */
  join_code: string | null;
  member_count: number;
  unread_count: number;
  last_message: Message | null;
};
export type CommunityCreation = {
  /** Random, and the same for each retry of the same input. */
  idempotency_key?: string | null;
  name: string;
  kind: CommunityKind;
};
export type JoinCodeInput = {
  join_code: string;
};
export type CommunityInput = {
  name: string;
  kind: CommunityKind;
};
export type AdminInput = {
  member_id: string;
};
export type MembershipInput = {
  is_muted: boolean;
};
export type Member = {
  profile: PublicProfile;
  is_admin: boolean;
  /** Whether the caller has blocked this member. */
  is_blocked: boolean;
};
export type SharedVitalSet = {
  offset_min: number | null;
  hr: number | null;
  sbp: number | null;
  dbp: number | null;
  rr: number | null;
  spo2: number | null;
  gcs: number | null;
  glucose: number | null;
};
export type SharePayload = {
  dispatch_type: DispatchType;
  setting: Setting | null;
  age_band: number | null;
  sex: Sex | null;
  vital_sets: SharedVitalSet[];
  interventions: SkillCode[];
  disposition: Disposition;
  acuity: number | null;
};
export type SharedCall = {
  id: string;
  community_id: string;
  author: PublicProfile | null;
  is_own: boolean;
  payload: SharePayload;
  comment: string;
  reply_count: number;
  shared_this_week: boolean;
};
export type SharedCallPage = {
  items: SharedCall[];
  next_cursor: string | null;
};
export type SharedCallInput = {
  /** Stored for the author only. */
  call_id: string;
  payload: SharePayload;
  comment?: string;
};
export type CallShare = {
  shared_call_id: string;
  community_id: string;
  community_name: string;
};
export type Reply = {
  id: string;
  author: PublicProfile;
  is_own: boolean;
  body: string;
  shared_this_week: boolean;
};
export type ReplyInput = {
  /** Random, and the same for each retry of the same input. */
  idempotency_key?: string | null;
  body: string;
};
export type MessagePage = {
  items: Message[];
  has_more: boolean;
  /** The after_revision from which to catch up. */
  revision: number;
};
export type ReadMarkerInput = {
  sequence: number;
};
export type SupportRequestKind = "talk" | "check_in";
export type SupportRequestState = "open" | "accepted" | "closed" | "cancelled";
export type SupportRequest = {
  /** Also the channel id of the request's thread. */
  id: string;
  kind: SupportRequestKind;
  state: SupportRequestState;
  anonymous: boolean;
  is_requester: boolean;
  requester_name: string | null;
  requester_role: Role | null;
  preferred_supporter: PublicProfile | null;
  supporter: PublicProfile | null;
  unread_count: number;
  last_message: Message | null;
  created_at: string;
};
export type SupportInbox = {
  is_paused: boolean;
  requests: SupportRequest[];
};
export type AvailabilityInput = {
  is_paused: boolean;
};
export type SupportRequestInput = {
  /** Random, and the same for each retry of the same input. */
  idempotency_key?: string | null;
  kind: SupportRequestKind;
  anonymous: boolean;
  preferred_supporter_id?: string | null;
  message?: string;
};
export type ReportedContentType =
  "message" | "shared_call" | "reply" | "support_thread";
export type ReportReason =
  "patient_information" | "harassment" | "spam" | "other";
export type ReportInput = {
  /** The community or support request. */
  channel_id: string;
  content_type: ReportedContentType;
  content_id: string;
  reason: ReportReason;
  details?: string;
};
export type Report = {
  id: string;
  content_type: ReportedContentType;
  content_id: string;
  /** Set for a post or a reply. */
  shared_call_id: string | null;
  /** Null once the content is deleted. */
  text: string | null;
  author: PublicProfile | null;
  reason: ReportReason;
  details: string;
};
export type PushTokenInput = {
  token: string;
};
export type Tier = "free" | "pro";
export type PlanId = "monthly" | "annual";
export type Entitlement = {
  tier: Tier;
  plan: PlanId | null;
  trial_ends: string | null;
  /** Null if the user was never paid. */
  expires_at: string | null;
  is_trial_available: boolean;
};
export type ReceiptInput = {
  receipt: string;
};
export type AiRole = "user" | "assistant";
export type AiIntent = "chat" | "question" | "patterns" | "narrative";
export type AiMessage = {
  id: string;
  call_id: string | null;
  role: AiRole;
  intent: AiIntent;
  text: string;
  created_at: string;
};
export type AiExchange = {
  message: AiMessage;
  reply: AiMessage;
};
export type AggregateMeasure = "mood" | "stress" | "energy" | "sleep";
export type AggregateMean = {
  measure: AggregateMeasure;
  mean: number;
  day_count: number;
};
export type AggregateCondition =
  | "night_shift"
  | "twenty_four_hour_shift"
  | "short_sleep"
  | "critical_call"
  | "high_volume";
export type AggregatePattern = {
  measure: AggregateMeasure;
  mean: number;
  day_count: number;
  condition: AggregateCondition;
  other_mean: number;
  other_day_count: number;
};
export type Aggregates = {
  day_count: number;
  call_count: number;
  shift_hours: number;
  means?: AggregateMean[];
  patterns?: AggregatePattern[];
};
export type AiMessageInput = {
  /** A retry sends the same id. */
  id: string;
  intent?: AiIntent;
  text: string;
  /** Selects the conversation. */
  call_id?: string | null;
  call?: SharePayload | null;
  aggregates?: Aggregates | null;
};
export type AiMessagePage = {
  items: AiMessage[];
  has_more: boolean;
};
export type RecapPreview = {
  id: string;
  week_start: string;
  call_count: number;
  /** Null in a free user's teaser. */
  shift_hours: number | null;
  /** Null in a teaser, or if unreported. */
  sleep_hours: number | null;
};
export type RecapMeasures = {
  call_count: number;
  shift_hours: number;
  sleep_hours: number | null;
  mood: number | null;
  stress: number | null;
  energy: number | null;
};
export type RecapAcuityCount = {
  acuity: number;
  count: number;
};
export type RecapCallTypeCount = {
  dispatch_type: DispatchType;
  count: number;
};
export type RecapStats = {
  week: RecapMeasures;
  /** The mean of those of the four previous weeks that have records. */
  baseline: RecapMeasures | null;
  baseline_week_count: number;
  shift_count: number;
  check_in_count: number;
  skill_count: number;
  acuity_counts: RecapAcuityCount[];
  call_type_counts: RecapCallTypeCount[];
};
export type WeeklyRecap = {
  id: string;
  week_start: string;
  summary: string;
  stats: RecapStats;
};
export type JoinInput = {
  channel_id: string;
};
export type MessageInput = {
  channel_id: string;
  /** Random, and the same for each resend. */
  id: string;
  kind?: MessageKind;
  body?: string;
};
export type ClientEvents = {
  join: JoinInput;
  message: MessageInput;
};
export type ChannelAccess = {
  can_send: boolean;
};
export type JoinAcknowledgement = {
  error: ApiError | null;
  data: ChannelAccess | null;
};
export type MessageAcknowledgement = {
  error: ApiError | null;
  data: Message | null;
};
export type Acknowledgements = {
  join: JoinAcknowledgement;
  message: MessageAcknowledgement;
};
export type CommunityEvent = {
  community_id: string;
};
export type SupportRequestEvent = {
  request_id: string;
  state: SupportRequestState;
};
export type ServerEvents = {
  message: Message;
  "community:update": CommunityEvent;
  "request:new": SupportRequestEvent;
  "request:update": SupportRequestEvent;
  reminder: SupportRequestEvent;
};
export type PushType =
  | "community_message"
  | "support_message"
  | "support_request"
  | "support_accepted"
  | "support_reminder";
export type PushPayload = {
  type: PushType;
  /** The community or support request to open. */
  channel_id: string;
  body: string;
};
export type RealtimeProtocol = {
  client_events: ClientEvents;
  acknowledgements: Acknowledgements;
  server_events: ServerEvents;
  push: PushPayload;
};
export const {
  useGetHealthQuery,
  useStartRegistrationMutation,
  useStartSignInMutation,
  useVerifyCodeMutation,
  useResendCodeMutation,
  useStartPasswordResetMutation,
  useCompletePasswordResetMutation,
  useRenewSessionMutation,
  useSignOutMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useChangePasswordMutation,
  useStartEmailChangeMutation,
  useCompleteEmailChangeMutation,
  useDeleteAccountMutation,
  useListDevicesQuery,
  useRevokeDeviceMutation,
  useSyncRecordsMutation,
  useListCallsQuery,
  useCreateCallMutation,
  useGetCallQuery,
  useReplaceCallMutation,
  useDeleteCallMutation,
  useListCheckInsQuery,
  useCreateCheckInMutation,
  useGetCheckInQuery,
  useReplaceCheckInMutation,
  useDeleteCheckInMutation,
  useListJournalEntriesQuery,
  useCreateJournalEntryMutation,
  useGetJournalEntryQuery,
  useReplaceJournalEntryMutation,
  useDeleteJournalEntryMutation,
  useListShiftsQuery,
  useCreateShiftMutation,
  useGetShiftQuery,
  useReplaceShiftMutation,
  useDeleteShiftMutation,
  useListSkillEntriesQuery,
  useCreateSkillEntryMutation,
  useGetSkillEntryQuery,
  useReplaceSkillEntryMutation,
  useDeleteSkillEntryMutation,
  useExportDataQuery,
  useImportDataMutation,
  useListCommunitiesQuery,
  useCreateCommunityMutation,
  useJoinCommunityMutation,
  useGetCommunityQuery,
  useUpdateCommunityMutation,
  useDeleteCommunityMutation,
  useRotateJoinCodeMutation,
  useTransferAdminMutation,
  useUpdateMembershipMutation,
  useLeaveCommunityMutation,
  useListMembersQuery,
  useRemoveMemberMutation,
  useListRemovedMembersQuery,
  useAllowRemovedMemberMutation,
  useListSharedCallsQuery,
  useShareCallMutation,
  useListCallSharesQuery,
  useGetSharedCallQuery,
  useDeleteSharedCallMutation,
  useListRepliesQuery,
  useCreateReplyMutation,
  useDeleteReplyMutation,
  useListMessagesQuery,
  useListMessageChangesQuery,
  useDeleteMessageMutation,
  useMarkChannelReadMutation,
  useListSupportersQuery,
  useGetSupportInboxQuery,
  useUpdateAvailabilityMutation,
  useListSupportRequestsQuery,
  useCreateSupportRequestMutation,
  useGetSupportRequestQuery,
  useDeleteSupportRequestMutation,
  useAcceptSupportRequestMutation,
  useCloseSupportRequestMutation,
  useCancelSupportRequestMutation,
  useCreateReportMutation,
  useListReportsQuery,
  useDismissReportMutation,
  useListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useRegisterPushTokenMutation,
  useUnregisterPushTokenMutation,
  useGetEntitlementQuery,
  useRedeemReceiptMutation,
  useSendAiMessageMutation,
  useListAiMessagesQuery,
  useDeleteAiConversationMutation,
  useListAiConversationsQuery,
  useDeleteAllAiConversationsMutation,
  useListRecapsQuery,
  useGetRecapQuery,
  useDeleteRecapMutation,
  useOpenSocketQuery,
} = injectedRtkApi;
